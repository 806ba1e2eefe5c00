import {PERMISSION_LABELS} from '@wfs/domain';

/** Thrown by a route, it becomes the reply. */
export class Refused extends Error {
  constructor(status, body) {
    super(body.message);
    Object.assign(this, {status, body});
  }
}

export function refuse(status, body): never {
  throw new Refused(status, body);
}

export const notFound = what =>
  refuse(404, {code: 'not_found', message: `${what} not found.`});

export const forbidden = permission => ({
  code: 'forbidden',
  message: `This needs the permission "${PERMISSION_LABELS[permission]}".`,
  permission,
});
