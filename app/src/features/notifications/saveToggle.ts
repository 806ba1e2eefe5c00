import type {NotificationKind} from '@wfs/domain';
import {callServer} from '../api/callServer';
import {profileReceived} from '../auth/profile';
import type {AppThunk} from '../state';

export const saveToggle =
  (kind: NotificationKind, on: boolean): AppThunk<Promise<void>> =>
  async (dispatch, getState, {toast}) => {
    const {error} = await dispatch(
      callServer({
        method: 'PATCH',
        path: '/me',
        body: {push_prefs: {[kind]: on}},
        expects: 'user',
      }),
    );
    const {session} = getState().auth;
    if (session && error) {
      toast({
        level: 'error',
        title: 'Could not save the setting',
        detail: error.message,
      });
    } else if (session) {
      // Not the reply's profile: another toggle may have been saved since.
      const {user, company} = session;
      const push_prefs = {...user.push_prefs, [kind]: on};
      dispatch(profileReceived({company, user: {...user, push_prefs}}));
    }
  };
