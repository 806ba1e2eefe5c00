import {core} from './001-core';
import {field} from './002-field';

/** SQL scripts, numbered from 1 by their place here. A released one never changes. */
export const MIGRATIONS: readonly string[] = [core, field];
