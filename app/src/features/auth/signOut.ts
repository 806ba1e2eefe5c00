import {callServer} from '../api/callServer';
import type {AppThunk} from '../state';
import {sessionClosed} from './accountSlice';

/** Works offline too: the phone forgets the token whether or not the server hears of it. */
export const signOut = (): AppThunk => dispatch => {
  dispatch(callServer({method: 'POST', path: '/auth/logout', expects: null}));
  dispatch(sessionClosed(null));
};
