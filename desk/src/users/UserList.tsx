import {PERMISSION_LABELS, PERMISSIONS, type User} from '@wfs/domain';
import type {ReactElement} from 'react';
import type {Column} from '../ui/columns';
import {Pill} from '../ui/Pill';
import {RecordList} from '../ui/RecordList';

function permissionsText({permissions}: User): string {
  return permissions.length === PERMISSIONS.length
    ? 'All'
    : permissions.map(permission => PERMISSION_LABELS[permission]).join(', ') ||
        'None';
}

const COLUMNS: Column<User>[] = [
  {label: 'Name', render: user => user.display_name},
  {label: 'Username', render: user => user.username},
  {label: 'Permissions', render: permissionsText},
  {
    label: 'Account',
    render: ({active}) => (
      <Pill tone={active ? 'green' : 'grey'}>
        {active ? 'Active' : 'Disabled'}
      </Pill>
    ),
  },
];

export function UserList(): ReactElement {
  return (
    <RecordList columns={COLUMNS} searches="name or username" add="New user" />
  );
}
