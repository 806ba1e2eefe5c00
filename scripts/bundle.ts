// As much of a phone release build as needs no Android or Apple SDK.
import {execFileSync, spawnSync} from 'node:child_process';
import {mkdirSync, rmSync, statSync} from 'node:fs';
import {join} from 'node:path';
import {fromRoot, toolPath} from './lib/tools';

type Platform = 'android' | 'ios';

const maxBundleBytes = 3_500_000;

function reactNative(...args: string[]): string {
  const {status, stdout} = spawnSync(
    process.execPath,
    [toolPath('react-native'), ...args],
    {
      cwd: fromRoot('app'),
      encoding: 'utf8',
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  if (status !== 0) {
    // Codegen prints its errors to standard output.
    console.error(`${stdout}\nreact-native ${args.join(' ')} failed`);
    process.exit(1);
  }
  return stdout;
}

function autolinked(platform: Platform): string[] {
  const config: {
    dependencies: Record<string, {platforms: Record<Platform, object | null>}>;
  } = JSON.parse(reactNative('config', `--platform=${platform}`));
  return Object.entries(config.dependencies)
    .filter(([, {platforms}]) => platforms[platform])
    .map(([name]) => name);
}

function compileWithHermes(bundle: string, bytecode: string): void {
  const compilers: Partial<Record<NodeJS.Platform, string>> = {
    darwin: 'osx-bin/hermesc',
    win32: 'win64-bin/hermesc.exe',
  };
  execFileSync(
    fromRoot(
      'node_modules/hermes-compiler/hermesc',
      compilers[process.platform] ?? 'linux64-bin/hermesc',
    ),
    ['-emit-binary', '-O', '-w', '-out', bytecode, bundle],
    {stdio: 'inherit'},
  );
}

function megabytes(bytes: number): string {
  return `${(bytes / 1_000_000).toFixed(2)} MB`;
}

for (const platform of ['android', 'ios'] as const) {
  const folder = fromRoot('dist', platform);
  const bundle = join(folder, 'index.bundle');
  const bytecode = join(folder, 'index.hbc');
  rmSync(folder, {recursive: true, force: true});
  mkdirSync(folder, {recursive: true});

  console.log(`${platform}: autolinked ${autolinked(platform).join(', ')}`);

  reactNative(
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${join(folder, 'codegen')}`,
  );
  console.log(`${platform}: codegen done, bundling…`);

  reactNative(
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--entry-file=index.js',
    `--bundle-output=${bundle}`,
    `--assets-dest=${folder}`,
  );
  compileWithHermes(bundle, bytecode);

  const {size} = statSync(bundle);
  console.log(
    `${platform}: ${megabytes(size)} of JavaScript, ${megabytes(statSync(bytecode).size)} of Hermes bytecode`,
  );
  if (size >= maxBundleBytes) {
    console.error(
      `${platform}: the JavaScript must stay under ${megabytes(maxBundleBytes)}`,
    );
    process.exitCode = 1;
  }
}
