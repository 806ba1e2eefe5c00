export * from './auth';
export * from './common';
export type * from './live';
export * from './orders';
export * from './office';
export * from './officeCustomers';
export * from './officeOrders';
export * from './officeProducts';
export * from './officeUsers';
