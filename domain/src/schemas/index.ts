export * from './auth';
export * from './common';
export type * from './live';
export * from './orders';
