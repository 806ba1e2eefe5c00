import {
  can,
  PERMISSIONS,
  SIGN_IN_MESSAGES,
  type ErrorReply,
  type Permission,
  type Profile,
} from '@wfs/domain';
import type {AppState, AppThunk} from '../state';
import {profileChanged, sessionClosed} from './accountSlice';

/** Whether the signed-in user holds at least one of the permissions. */
export function selectCan(state: AppState, ...anyOf: Permission[]): boolean {
  const {session} = state.auth;
  return session !== null && can(session.user, ...anyOf);
}

export const profileReceived =
  ({user, company}: Profile): AppThunk =>
  (dispatch, getState) => {
    const {session} = getState().auth;
    if (
      session &&
      JSON.stringify([session.user, session.company]) !==
        JSON.stringify([user, company])
    ) {
      const changed = PERMISSIONS.filter(
        permission => can(user, permission) !== can(session.user, permission),
      );
      dispatch(profileChanged({user, company, changed}));
    }
  };

export const permissionRefused =
  (refused: Permission): AppThunk =>
  (dispatch, getState) => {
    const {session} = getState().auth;
    if (session) {
      const permissions = session.user.permissions.filter(
        permission => permission !== refused,
      );
      dispatch(
        profileReceived({
          company: session.company,
          user: {...session.user, permissions},
        }),
      );
    }
  };

export const sessionRevoked = ({
  code,
}: ErrorReply): ReturnType<typeof sessionClosed> =>
  sessionClosed(
    code === 'account_disabled'
      ? SIGN_IN_MESSAGES.account_disabled
      : 'Your session has ended. Sign in again.',
  );
