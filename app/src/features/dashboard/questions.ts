import {
  can,
  type DashboardTile,
  type Permission,
  type Viewer,
} from '@wfs/domain';
import type {Question} from '../answers/answersApi';

const MONEY_TILES: DashboardTile[] = ['net_profit', 'sales', 'collections'];
const COUNT_TILES: DashboardTile[] = [
  'pending_orders',
  'low_stock',
  'upcoming_dues',
];

const under: Permission[] = ['dashboard', 'view_finance'];

export function tilesFor(viewer: Viewer): DashboardTile[] {
  const money = can(viewer, 'view_finance') ? MONEY_TILES : [];
  return can(viewer, 'dashboard') ? [...money, ...COUNT_TILES] : [];
}

export const DASHBOARD: Question = {
  request: {path: '/dashboard', expects: 'pending_orders'},
  under,
};

export function rowsBehind(tile: DashboardTile): Question {
  return {
    request: {path: `/dashboard/${tile}`, expects: 'items'},
    under: [...under, 'view_cost'],
  };
}
