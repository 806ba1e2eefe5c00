// npm runs `prepare` when it packs this package, also for an install from a git
// URL, and after every install in a checkout. Only packing needs the build.
import {spawnSync} from 'node:child_process';
import {realpathSync} from 'node:fs';

const {npm_command: command, npm_config_local_prefix: project = '.'} =
  process.env;
const packing =
  command === 'pack' ||
  command === 'publish' ||
  realpathSync(project) !== realpathSync('.');

if (packing) {
  const {status} = spawnSync('npm run build', {
    shell: true,
    // Standard output is where `npm pack` prints the file's name.
    stdio: ['ignore', process.stderr, process.stderr],
  });
  process.exitCode = status ?? 1;
}
