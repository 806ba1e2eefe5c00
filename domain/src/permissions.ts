export const PERMISSIONS = [
  'dashboard',
  'orders',
  'dispatch',
  'delivery',
  'receiving',
  'count',
  'lookup',
  'finance',
  'view_finance',
  'view_cost',
  'office',
  'manage_users',
] as const;

export type Permission = (typeof PERMISSIONS)[number];

export const PERMISSION_LABELS: Record<Permission, string> = {
  dashboard: 'Home',
  orders: 'Orders',
  dispatch: 'Dispatch',
  delivery: 'Driver',
  receiving: 'Receiving',
  count: 'Count',
  lookup: 'Lookup',
  finance: 'Finance',
  view_finance: 'See money totals',
  view_cost: 'See purchase prices',
  office: 'Office',
  manage_users: 'Manage users',
};

export interface Viewer {
  id: string;
  permissions: readonly Permission[];
}

/** Whether the user holds at least one of the permissions. */
export function can(
  viewer: Pick<Viewer, 'permissions'>,
  ...anyOf: readonly Permission[]
): boolean {
  return anyOf.some(permission => viewer.permissions.includes(permission));
}

/** `orders` shows every order; `delivery` alone shows the driver's own. */
export function canSeeOrder(
  viewer: Viewer,
  order: {driver_id: string | null},
): boolean {
  return (
    can(viewer, 'orders') ||
    (can(viewer, 'delivery') && order.driver_id === viewer.id)
  );
}
