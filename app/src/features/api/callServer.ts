import {permissionRefused, sessionRevoked} from '../auth/profile';
import {reachabilityChanged} from '../connection/connectionSlice';
import type {AppThunk} from '../state';
import {
  isPassing,
  NO_CONNECTION,
  send,
  type ApiRequest,
  type ApiResult,
} from './http';

/** Every signed-in call goes through here, so 401, 403 and reachability are handled once. */
export const callServer =
  <Reply>(request: ApiRequest): AppThunk<Promise<ApiResult<Reply>>> =>
  async (dispatch, getState, services) => {
    const {session} = getState().auth;
    const result = session && (await send<Reply>(services, session, request));
    // A reply to an ended session must not reach whoever is signed in now.
    if (!result || getState().auth.session?.token !== session.token) {
      return {error: NO_CONNECTION};
    }

    const {error} = result;
    if (error?.status === 401) {
      dispatch(sessionRevoked(error));
      return {error: NO_CONNECTION};
    }
    if (error?.status === 403 && error.permission) {
      dispatch(permissionRefused(error.permission));
    }

    const answered = !error || !isPassing(error);
    const {reachable} = getState().connection;
    if (reachable ? error?.status === 0 : answered) {
      dispatch(reachabilityChanged(!reachable));
    }
    return result;
  };
