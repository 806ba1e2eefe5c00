import {can, type Permission} from '@wfs/domain';
import type {ReactNode} from 'react';
import {useProfile} from '../session/profile';

export interface Column<Row> {
  label: string;
  render: (row: Row) => ReactNode;
  align?: 'right';
  needs?: Permission;
}

export function usePermitted<Row>(columns: Column<Row>[]): Column<Row>[] {
  const {user} = useProfile();
  return columns.filter(({needs}) => !needs || can(user, needs));
}
