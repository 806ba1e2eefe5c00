import {Type, type Static} from 'typebox';
import {LIMITS} from '../limits';
import {Id, Text, Timestamp} from './common';

/** `POST /devices` */
export const DeviceBody = Type.Object({
  token: Text(LIMITS.text, 1),
  platform: Text(LIMITS.name, 1),
});
export type DeviceBody = Static<typeof DeviceBody>;

export const DeviceToken = Type.Object({
  user_id: Id,
  ...DeviceBody.properties,
  updated_at: Timestamp,
});
export type DeviceToken = Static<typeof DeviceToken>;
