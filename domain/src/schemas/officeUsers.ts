import {Type, type Static} from 'typebox';
import {LIMITS} from '../limits';
import {PERMISSIONS} from '../permissions';
import {PushPrefs} from './auth';
import {Name, OneOf, Text} from './common';

export const Password = Text(LIMITS.password, 8);

/** A user reads back as `User`. */
export const OfficeUserInput = Type.Partial(
  Type.Object({
    username: Name,
    display_name: Name,
    password: Password,
    active: Type.Boolean(),
    permissions: Type.Array(OneOf(PERMISSIONS), {maxItems: 100}),
    push_prefs: Type.Partial(PushPrefs),
  }),
  {description: 'A new user needs `username` and `password`.'},
);
export type OfficeUserInput = Static<typeof OfficeUserInput>;
