import {spawn, type ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import type {Readable} from 'node:stream';

interface Options {
  env: NodeJS.ProcessEnv;
  cwd?: string;
  /** With 'pipe' the caller reads `child.stderr`. */
  stderr?: 'inherit' | 'pipe';
}

export interface StartedProcess {
  child: ChildProcess;
  /** Its exit code, or null after a signal. */
  ended: Promise<number | null>;
  /** Where it serves, once it is ready. Rejects if it ends without saying. */
  address(): Promise<string>;
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/**
 * A link to /app/, or a line that ends in an address. Fastify's own "listening"
 * entry is neither, and comes before the server can shut down cleanly.
 */
const READY = /http:\/\/[^\s"/]+(?=\/app\/|\r?\n)/;

/** What follows the address is not kept, so a long log costs nothing. */
function readAddress(stdout: Readable): Promise<string> {
  return new Promise(resolve => {
    let printed = '';
    stdout.setEncoding('utf8').on('data', function read(text: string) {
      printed += text;
      const [address] = READY.exec(printed) ?? [];
      if (address) {
        stdout.off('data', read);
        resolve(address);
      }
    });
  });
}

export function startProcess(
  command: string,
  args: string[],
  {stderr = 'inherit', ...options}: Options,
): StartedProcess {
  const child = spawn(command, args, {
    ...options,
    stdio: ['ignore', 'pipe', stderr],
  });
  const ended = once(child, 'close').then(([code]): number | null => code);
  const ready = readAddress(child.stdout!);
  return {
    child,
    ended,
    address: () =>
      Promise.race([
        ready,
        ended.then(code => {
          throw new Error(`The server ended with ${code} before it was ready`);
        }),
      ]),
    stop(signal) {
      child.kill(signal);
      return ended;
    },
  };
}
