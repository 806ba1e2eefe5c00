import {
  can,
  PERMISSION_LABELS,
  type ErrorReply,
  type Permission,
  type Refusal,
  type Viewer,
} from '@wfs/domain';

/** Thrown anywhere, it becomes the reply. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly body: ErrorReply & Record<string, unknown>,
  ) {
    super(body.message);
  }
}

/** A mistake of whoever runs the server. It is shown as one line. */
export class SetupError extends Error {}

/** `field` is a path such as `lines.2.quantity`, and `problem` ends its sentence. */
export function badInput(field: string, problem: string): ApiError {
  return new ApiError(400, {
    code: 'bad_input',
    message: `${field} ${problem}`,
    field,
  });
}

export function notFound(what: string): ApiError {
  return new ApiError(404, {code: 'not_found', message: `${what} not found.`});
}

/** `current` holds the record as it stands, such as `{order}`. */
export function conflict(
  refusal: Refusal & {field?: string},
  current: Record<string, unknown> = {},
): ApiError {
  return new ApiError(409, {...refusal, ...current});
}

/** Throws a 403, naming the first permission, unless the user holds one of them. */
export function demand(
  viewer: Viewer,
  ...anyOf: readonly [Permission, ...Permission[]]
): void {
  if (!can(viewer, ...anyOf)) {
    throw new ApiError(403, {
      code: 'forbidden',
      message: `This needs the permission "${PERMISSION_LABELS[anyOf[0]]}".`,
      permission: anyOf[0],
    });
  }
}
