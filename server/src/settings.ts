import {isIP} from 'node:net';
import {join, resolve} from 'node:path';
import type {DatabaseLocation} from './db/open';
import {SetupError} from './errors';

export interface Settings {
  port: number;
  host: string;
  /** Where real companies live. */
  database: DatabaseLocation;
  /** The demo has an embedded database of its own, whatever DATABASE_URL says. */
  demoDirectory: string;
  logLevel: string;
  trustProxy?: string[];
}

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'];

export function readSettings(env: NodeJS.ProcessEnv = process.env): Settings {
  const read = (name: string): string | undefined =>
    env[name]?.trim() || undefined;
  const port = read('PORT') ?? '3000';
  const url = read('DATABASE_URL');
  const dataDirectory = resolve(read('DATA_DIR') ?? 'data');
  const logLevel = read('LOG_LEVEL')?.toLowerCase() ?? 'info';
  const trustProxy = read('TRUST_PROXY')?.split(/[\s,]+/);

  if (!/^\d+$/.test(port) || Number(port) > 65_535) {
    throw new SetupError(
      `PORT must be a number from 0 to 65535, not "${port}".`,
    );
  }
  if (url && !isPostgresUrl(url)) {
    throw new SetupError(
      'DATABASE_URL must look like postgres://user:password@host:5432/database, with any / ? # or % in the password percent-encoded.',
    );
  }
  if (!LOG_LEVELS.includes(logLevel)) {
    throw new SetupError(`LOG_LEVEL must be one of: ${LOG_LEVELS.join(', ')}.`);
  }
  if (trustProxy && !trustProxy.every(isAddressOrRange)) {
    throw new SetupError(
      'TRUST_PROXY must list IP addresses or ranges, such as 127.0.0.1,10.0.0.0/8.',
    );
  }
  return {
    port: Number(port),
    host: read('HOST') ?? '127.0.0.1',
    database: url ? {url} : {directory: join(dataDirectory, 'database')},
    demoDirectory: join(dataDirectory, 'demo'),
    logLevel,
    trustProxy,
  };
}

/** Unlike a web address it may lack a host, when `?host=` names a socket. */
function isPostgresUrl(text: string): boolean {
  return (
    /^postgres(ql)?:\/\//.test(text) &&
    URL.canParse(text.replace('@/', '@host/'))
  );
}

function isAddressOrRange(text: string): boolean {
  const [address = '', bits = '1'] = text.split('/');
  const family = isIP(address);
  return (
    family > 0 &&
    /^[1-9]\d*$/.test(bits) &&
    Number(bits) <= (family === 4 ? 32 : 128)
  );
}
