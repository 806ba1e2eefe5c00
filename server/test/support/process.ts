import {mkdtempSync, rmSync} from 'node:fs';
import {join} from 'node:path';
import {buildSync} from 'esbuild';
import manifest from '../../../package.json';
import {
  startProcess,
  type StartedProcess,
} from '../../../scripts/lib/processes';
import {fromRoot} from '../../../scripts/lib/tools';
import {PASSWORD} from './company';

const running = new Set<StartedProcess>();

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
  const cli = join(bundle, 'cli.mjs');
  const started = startProcess(process.execPath, [cli, ...args], {
    stderr: 'pipe',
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
  running.add(started);
  const output = {stdout: '', stderr: ''};
  started.child.stdout.on('data', data => (output.stdout += data));
  started.child.stderr.on('data', data => (output.stderr += data));
  const ended = started.ended.then(code => {
    running.delete(started);
    rmSync(bundle, {recursive: true});
    return {code, ...output};
  });
  return {started, output, ended};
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
  const {started, output, ended} = spawnCommand([command], env);
  return {
    url: await started.address().catch(({message}) => {
      throw new Error(`${message}: ${output.stderr}`);
    }),
    pid: started.child.pid,
    output,
    stop: (signal?: NodeJS.Signals) => started.stop(signal).then(() => ended),
  };
}

/** Ends the processes that this test file started and a failed test left behind. */
export async function endProcesses() {
  await Promise.all([...running].map(started => started.stop('SIGKILL')));
}
