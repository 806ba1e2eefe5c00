import {mkdtempSync, rmSync, utimesSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {expect, onTestFinished, test} from 'vitest';
import {freePort} from '../scripts/lib/ports';
import {startProcess} from '../scripts/lib/processes';
import {fromRoot} from '../scripts/lib/tools';
import {inBrowser} from './support';

/** On its first run, Vite prepares every library before it answers. */
const COLD_START_MS = 120_000;

/** Runs until the test ends, and gives the address that it prints for the app. */
async function startDev() {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'wfs-dev-'));
  const dev = startProcess(
    process.execPath,
    ['--import=tsx', 'scripts/dev.ts'],
    {
      cwd: fromRoot(),
      env: {PATH: process.env.PATH, PORT: await freePort(), DATA_DIR},
      // The server shares this pipe, so stopping waits for it too.
      stderr: 'pipe',
    },
  );
  dev.child.stderr.resume();
  onTestFinished(async () => {
    await dev.stop();
    rmSync(DATA_DIR, {recursive: true});
  });
  return dev.address();
}

inBrowser('npm run dev', world => {
  test('links to an app that reloads, and still works, when a rule is saved', async () => {
    const page = await world.open('about:blank');
    page.setDefaultTimeout(COLD_START_MS);
    await page.goto(`${await startDev()}/app/`);
    await page.getByRole('button', {name: /warehouse/i}).tap();
    const order = page.getByRole('button', {name: /of \d ready/}).first();
    const before = await order.innerText();

    const reloaded = page.waitForEvent('load');
    utimesSync(fromRoot('domain/src/limits.ts'), new Date(), new Date());
    await reloaded;

    await expect
      .poll(() => order.innerText(), {timeout: COLD_START_MS})
      .toBe(before);
  });
});
