import {spawn, type ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import {mkdtempSync, rmSync} from 'node:fs';
import {join} from 'node:path';
import {buildSync} from 'esbuild';
import manifest from '../../../package.json';
import {fromRoot} from '../../../scripts/lib/tools';
import {PASSWORD} from './company';

const running = new Set<ChildProcess>();

export const INIT = [
  ...['init', '--code', 'ACME', '--name', 'Acme', '--owner', 'owner'],
  ...['--currency', 'EUR', '--country', 'DE', '--time-zone', 'Europe/Berlin'],
];

/** A bundle starts three times as fast as the source. It lies as deep as dist/server does. */
function bundleCommands() {
  const outdir = mkdtempSync(fromRoot('node_modules', '.wfs-cli-'));
  buildSync({
    entryPoints: [fromRoot('server', 'src', 'cli.ts')],
    external: Object.keys(manifest.dependencies),
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    outdir,
    outExtension: {'.js': '.mjs'},
  });
  return outdir;
}

function spawnCommand(args: string[], env: Record<string, string>) {
  const bundle = bundleCommands();
  const child = spawn(process.execPath, [join(bundle, 'cli.mjs'), ...args], {
    env: {
      ...process.env,
      HOST: '127.0.0.1',
      PORT: '0',
      DATABASE_URL: '',
      LOG_LEVEL: 'info',
      OWNER_PASSWORD: PASSWORD,
      ...env,
    },
  });
  running.add(child);
  const output = {stdout: '', stderr: ''};
  child.stdout.on('data', data => (output.stdout += data));
  child.stderr.on('data', data => (output.stderr += data));
  const ended = once(child, 'close').then(([code]) => {
    running.delete(child);
    rmSync(bundle, {recursive: true});
    return {code, ...output};
  });
  return {child, output, ended};
}

/** Runs a command in a process of its own, and gives `{code, stdout, stderr}`. */
export function runCommand(args: string[], env = {}) {
  return spawnCommand(args, env).ended;
}

/** Starts `serve` or `demo` in a process of its own, and waits until it is ready. */
export async function spawnServer(
  env: Record<string, string>,
  command = 'serve',
) {
  const {child, output, ended} = spawnCommand([command], env);
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', () => {
      const [, address] =
        /(http:\/\/[\w.]+:\d+)\/app\//.exec(output.stdout) ?? [];
      if (address) {
        resolve(address);
      }
    });
    ended.then(({stderr}) => reject(new Error(`The server ended: ${stderr}`)));
  });
  return {
    url,
    pid: child.pid,
    output,
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
  };
}

/** Ends the processes that this test file started and a failed test left behind. */
export async function endProcesses() {
  await Promise.all(
    [...running].map(child => child.kill('SIGKILL') && once(child, 'close')),
  );
}
