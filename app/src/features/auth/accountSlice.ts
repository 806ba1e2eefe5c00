import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Permission, Profile, SignInReply} from '@wfs/domain';

export type Session = SignInReply & {server: string};

interface AuthState {
  /** `starting` lasts until the keystore, then the user's queue and cache, have been read. */
  phase: 'starting' | 'signed_out' | 'signed_in';
  session: Session | null;
  /** Why the server ended the last session. */
  endedBecause: string | null;
}

const initialState: AuthState = {
  phase: 'starting',
  session: null,
  endedBecause: null,
};

export const accountSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    sessionOpened(state, {payload}: PayloadAction<Session>) {
      state.session = payload;
    },
    sessionReady(state) {
      state.phase = 'signed_in';
    },
    sessionClosed: (
      _state,
      {payload}: PayloadAction<string | null>,
    ): AuthState => ({
      phase: 'signed_out',
      session: null,
      endedBecause: payload,
    }),
    /** `changed` lists the permissions gained or lost. */
    profileChanged(
      state,
      {payload}: PayloadAction<Profile & {changed: Permission[]}>,
    ) {
      if (state.session) {
        state.session.user = payload.user;
        state.session.company = payload.company;
      }
    },
  },
});

export const {sessionOpened, sessionReady, sessionClosed, profileChanged} =
  accountSlice.actions;
