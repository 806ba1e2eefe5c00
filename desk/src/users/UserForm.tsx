import {
  PERMISSION_LABELS,
  PERMISSIONS,
  type OfficeUserInput,
  type Permission,
  type User,
} from '@wfs/domain';
import type {ReactElement} from 'react';
import {filledIn} from '../forms/checks';
import {Field, Tick} from '../forms/Field';
import {formPage, RecordForm, type Draft} from '../forms/RecordForm';
import {Columns, Panel} from '../ui/Panel';

const OPENS: Record<Permission, string> = {
  dashboard: 'Pending orders, low stock and upcoming dues at a glance',
  orders: 'See every order and mark its lines Ready',
  dispatch: 'Send a Ready order out. Goes with Orders',
  delivery: 'Be assigned orders, and record their delivery',
  receiving: 'Book arriving goods into stock',
  count: 'Count stock and save the new level',
  lookup: 'Find a product, with its price and stock',
  finance:
    'The financial summary. At the desk: receivables, cheques and payments',
  view_finance: 'Profit, sales and collections on Home',
  view_cost: 'What goods cost, in the app and at the desk',
  office: 'Use this desk page, or connect a desktop program',
  manage_users: 'Add users and change any account. Goes with Office',
};

interface Values {
  display_name: string;
  username: string;
  password: string;
  disabled: boolean;
  holds: Record<string, boolean>;
}

const DRAFT: Draft<User, Values, OfficeUserInput> = {
  noun: 'User',
  title: user => user.display_name,
  open: user => ({
    display_name: user?.display_name ?? '',
    username: user?.username ?? '',
    password: '',
    disabled: user?.active === false,
    holds: Object.fromEntries(
      PERMISSIONS.map(permission => [
        permission,
        user?.permissions.includes(permission) ?? false,
      ]),
    ),
  }),
  toInput: ({password, disabled, holds, ...names}) => ({
    ...names,
    password: password || undefined,
    active: !disabled,
    permissions: PERMISSIONS.filter(permission => holds[permission]),
  }),
};

function UserEditor({record}: {record?: User}): ReactElement {
  return (
    <RecordForm draft={DRAFT} record={record}>
      <Panel title="Account">
        <Columns>
          <Field
            name="display_name"
            label="Name"
            check={filledIn('Enter a name.')}
            autoFocus={!record}
          />
          <Field
            name="username"
            label="Username"
            check={filledIn('Enter a username.')}
          />
          <Field
            name="password"
            type="password"
            autoComplete="new-password"
            label={record ? 'New password' : 'Password'}
            helperText={
              record
                ? 'Leave it empty to keep the password. A new one signs the user out everywhere.'
                : 'At least 8 characters.'
            }
          />
          {record && (
            <Tick
              name="disabled"
              label="Disable this account"
              hint="Signs the user out and keeps them out"
            />
          )}
        </Columns>
      </Panel>
      <Panel title="Permissions">
        <Columns>
          {PERMISSIONS.map(permission => (
            <Tick
              key={permission}
              name={`holds.${permission}`}
              label={PERMISSION_LABELS[permission]}
              hint={OPENS[permission]}
            />
          ))}
        </Columns>
      </Panel>
    </RecordForm>
  );
}

export const UserForm = formPage(UserEditor);
