// Types only: the schemas' runtime stays out of the phone's bundle.
export type * from './schemas';

export * from './limits';
export * from './live';
export * from './money';
export * from './notifications';
export * from './oncePer';
export * from './orders/readiness';
export * from './orders/refusals';
export * from './orders/status';
export * from './permissions';
export * from './search';
export * from './signIn';
export * from './variants';
export * from './barcode';
export * from './calendar';
export * from './finance';
export * from './lineCoverage';
export * from './orders/delivery';
export * from './stock/counts';
export * from './stock/lowStock';
export * from './stock/productMatching';
export * from './stock/receiving';
export * from './contact/directions';
export * from './contact/phones';
export * from './typed/day';
export * from './typed/money';
export type * from './typed/parsed';
