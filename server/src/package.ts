import {fileURLToPath} from 'node:url';
import {version} from '../../package.json';

export const VERSION: string = version;

/** This file and the bundle, dist/server/cli.js, both lie two folders below the package's root. */
export const PAGES_DIRECTORY = fileURLToPath(
  new URL('../../dist', import.meta.url),
);
