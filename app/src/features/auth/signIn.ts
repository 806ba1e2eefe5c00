import {
  lockoutMessage,
  normalizeCompanyCode,
  normalizeUsername,
  type Credentials,
  type SampleAccounts,
  type SamplesReply,
  type SignInReply,
} from '@wfs/domain';
import {send} from '../api/http';
import {
  signInFailed,
  signInLocked,
  signInSucceeded,
} from '../preferences/preferencesSlice';
import type {AppThunk} from '../state';
import {clearCache} from '../storage/cache';
import {sessionOpened} from './accountSlice';

/** Resolves to the message to show, or to null once signed in. */
export const signIn =
  (server: string, typed: Credentials): AppThunk<Promise<string | null>> =>
  async (dispatch, getState, services) => {
    const companyCode = normalizeCompanyCode(typed.company_code);
    const account = [
      server,
      companyCode,
      normalizeUsername(typed.username),
    ].join(' ');
    const lockedFor =
      (getState().preferences.attempts[account]?.lockedUntil ?? 0) - Date.now();
    if (lockedFor > 0) {
      return lockoutMessage(lockedFor);
    }

    const {data, error} = await send<SignInReply>(
      services,
      {server},
      {
        method: 'POST',
        path: '/auth/login',
        body: {...typed, company_code: companyCode},
        expects: 'token',
      },
    );
    if (error) {
      if (error.code === 'wrong_credentials') {
        dispatch(signInFailed({account, at: Date.now()}));
      } else if (error.code === 'locked') {
        dispatch(
          signInLocked({
            account,
            until: Date.now() + (error.retry_after ?? 0) * 1000,
          }),
        );
      }
      return error.message;
    }

    // A closed browser tab leaves its cache behind, made under permissions that may be gone.
    await clearCache(services, {...data, server});
    dispatch(signInSucceeded({account, companyCode}));
    dispatch(sessionOpened({...data, server}));
    return null;
  };

export const fetchSampleAccounts =
  (server: string): AppThunk<Promise<SampleAccounts | null>> =>
  async (_dispatch, _getState, services) => {
    const {data} = await send<SamplesReply>(
      services,
      {server},
      {path: '/auth/samples', expects: 'samples'},
    );
    return data?.samples ?? null;
  };
