import {spawn, type SpawnOptions} from 'node:child_process';
import {once} from 'node:events';
import {readFileSync} from 'node:fs';
import {join} from 'node:path';

export function fromRoot(...segments: string[]): string {
  return join(import.meta.dirname, '..', '..', ...segments);
}

/** A package's command as a file for Node, which needs no shell on Windows. */
export function toolPath(name: string, command: string = name): string {
  const folder = fromRoot('node_modules', name);
  const {bin} = JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8'));
  return join(folder, typeof bin === 'string' ? bin : bin[command]);
}

/** Runs a script with its output shown, and tells whether it succeeded. */
export async function runNode(
  args: string[],
  options: SpawnOptions = {},
): Promise<boolean> {
  const child = spawn(process.execPath, args, {
    cwd: fromRoot(),
    stdio: 'inherit',
    ...options,
  });
  const [code] = await once(child, 'exit');
  return code === 0;
}
