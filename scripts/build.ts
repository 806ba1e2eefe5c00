// `npm run build` builds everything; `npm run build -- server app` only those.
import {rm} from 'node:fs/promises';
import {build} from 'esbuild';
import manifest from '../package.json';
import {fromRoot, runNode, toolPath} from './lib/tools';

async function buildServer(): Promise<boolean> {
  const outdir = fromRoot('dist', 'server');
  await rm(outdir, {recursive: true, force: true});
  return build({
    entryPoints: [fromRoot('server', 'src', 'cli.ts')],
    outdir,
    bundle: true,
    // Keeps dynamic imports lazy, so a command loads only what it uses.
    splitting: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    // Kysely, TypeBox and libphonenumber are bundled: as hundreds of files each, they cost memory.
    external: Object.keys(manifest.dependencies),
  }).then(
    () => true,
    // esbuild has printed the reason.
    () => false,
  );
}

function buildPage(workspace: string): Promise<boolean> {
  return runNode([toolPath('vite'), 'build', '--logLevel', 'warn'], {
    cwd: fromRoot(workspace),
    env: {...process.env, NODE_ENV: 'production'},
  });
}

const parts = ['server', 'app', 'desk'];
const asked = process.argv.slice(2);
if (asked.some(part => !parts.includes(part))) {
  console.error(`The parts to build are: ${parts.join(', ')}`);
  process.exit(1);
}

await Promise.all(
  (asked.length > 0 ? asked : parts).map(async part => {
    if (await (part === 'server' ? buildServer() : buildPage(part))) {
      console.log(`Built dist/${part}`);
    } else {
      console.error(`Could not build dist/${part}`);
      process.exitCode = 1;
    }
  }),
);
