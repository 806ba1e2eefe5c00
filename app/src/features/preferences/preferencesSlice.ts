import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {LOCKOUT} from '@wfs/domain';

/** What this phone remembers, whoever is signed in. */
interface Preferences {
  /** Null means the address that the app was built with. */
  server: string | null;
  companyCode: string;
  attempts: Record<string, {failures: number; lockedUntil: number}>;
}

const initialState: Preferences = {server: null, companyCode: '', attempts: {}};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    serverChosen(state, {payload}: PayloadAction<string | null>) {
      state.server = payload;
    },
    signInFailed(
      state,
      {payload}: PayloadAction<{account: string; at: number}>,
    ) {
      const failures = (state.attempts[payload.account]?.failures ?? 0) + 1;
      state.attempts[payload.account] =
        failures < LOCKOUT.failures
          ? {failures, lockedUntil: 0}
          : {failures: 0, lockedUntil: payload.at + LOCKOUT.durationMs};
    },
    signInLocked(
      state,
      {payload}: PayloadAction<{account: string; until: number}>,
    ) {
      state.attempts[payload.account] = {
        failures: 0,
        lockedUntil: payload.until,
      };
    },
    signInSucceeded(
      state,
      {payload}: PayloadAction<{account: string; companyCode: string}>,
    ) {
      delete state.attempts[payload.account];
      state.companyCode = payload.companyCode;
    },
  },
});

export const {serverChosen, signInFailed, signInLocked, signInSucceeded} =
  preferencesSlice.actions;
