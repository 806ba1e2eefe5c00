import {Type, type Static} from 'typebox';
import {LIMITS} from '../limits';
import {PERMISSIONS} from '../permissions';
import {Id, Nullable, OneOf, Text} from './common';

export const PushPrefs = Type.Object({
  new_order: Type.Boolean(),
  low_stock: Type.Boolean(),
  due: Type.Boolean(),
});
export type PushPrefs = Static<typeof PushPrefs>;

export const Company = Type.Object({
  id: Id,
  code: Type.String(),
  name: Type.String(),
  currency: Type.String(),
  country: Type.String(),
  time_zone: Type.String(),
});
export type Company = Static<typeof Company>;

export const User = Type.Object({
  id: Id,
  company_id: Id,
  username: Type.String(),
  display_name: Type.String(),
  active: Type.Boolean(),
  permissions: Type.Array(OneOf(PERMISSIONS)),
  push_prefs: PushPrefs,
});
export type User = Static<typeof User>;

export const Profile = Type.Object({user: User, company: Company});
export type Profile = Static<typeof Profile>;

export const ProfilePatch = Type.Object({push_prefs: Type.Partial(PushPrefs)});
export type ProfilePatch = Static<typeof ProfilePatch>;

export const Credentials = Type.Object({
  company_code: Text(LIMITS.name, 1),
  username: Text(LIMITS.name, 1),
  password: Text(LIMITS.password, 1),
});
export type Credentials = Static<typeof Credentials>;

export const SignInReply = Type.Object({
  token: Type.String(),
  ...Profile.properties,
});
export type SignInReply = Static<typeof SignInReply>;

export const SampleAccounts = Type.Object({
  company_code: Type.String(),
  password: Nullable(
    Type.String({
      description: 'Null when DEMO_PASSWORD replaces the public one.',
    }),
  ),
  users: Type.Array(
    Type.Object({username: Type.String(), display_name: Type.String()}),
  ),
});
export type SampleAccounts = Static<typeof SampleAccounts>;

/** `GET /auth/samples`: null on any server but the demo. */
export const SamplesReply = Type.Object({samples: Nullable(SampleAccounts)});
export type SamplesReply = Static<typeof SamplesReply>;
