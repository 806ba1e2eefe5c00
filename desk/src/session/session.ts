import {
  can,
  PERMISSION_LABELS,
  type Credentials,
  type Profile,
  type SignInReply,
} from '@wfs/domain';
import {replyOf, RequestError, send, type Call} from '../api/http';

const SESSION_KEY = 'warehouse-field-sales.desk.session';
const COMPANY_KEY = 'warehouse-field-sales.desk.company';

const NEEDS_OFFICE = `The desk needs the permission "${PERMISSION_LABELS.office}". Ask whoever manages your users.`;

interface Session {
  token?: string;
  /** It outlives an expired token, so that an open form is still there after signing in again. */
  profile?: Profile;
  /** Why the user was signed out. */
  notice?: string;
}

let session: Session = JSON.parse(sessionStorage.getItem(SESSION_KEY) ?? '{}');
const watchers = new Set<() => void>();

function setSession(next: Session): void {
  session = next;
  sessionStorage.setItem(SESSION_KEY, JSON.stringify(next.token ? next : {}));
  watchers.forEach(watcher => watcher());
}

export function currentSession(): Session {
  return session;
}

export function watchSession(watcher: () => void): () => void {
  watchers.add(watcher);
  return () => watchers.delete(watcher);
}

export function lastCompanyCode(): string {
  return localStorage.getItem(COMPANY_KEY) ?? '';
}

export async function signIn(credentials: Credentials): Promise<void> {
  const {token, ...profile} = await send<SignInReply>('/auth/login', {
    method: 'POST',
    body: credentials,
  });
  if (!can(profile.user, 'office')) {
    revoke(token);
    throw new RequestError({code: 'forbidden', message: NEEDS_OFFICE});
  }
  localStorage.setItem(COMPANY_KEY, profile.company.code);
  setSession({token, profile});
}

export function signOut(notice?: string): void {
  revoke(session.token);
  setSession({notice});
}

/** A token that cannot be revoked now is forgotten all the same, and expires. */
function revoke(token?: string): void {
  send('/auth/logout', {method: 'POST'}, token).catch(() => {});
}

/** Calls the server as the signed-in user, and ends the session when the server has. */
export async function callServer<Reply>(
  path: string,
  call: Call = {},
): Promise<Reply> {
  const {token} = session;
  try {
    return await send<Reply>(path, call, token);
  } catch (error) {
    const {code, message} = replyOf(error);
    const isCurrent = token && token === session.token;
    if (isCurrent && code === 'account_disabled') {
      setSession({notice: message});
    } else if (isCurrent && code === 'unauthorized') {
      setSession({
        profile: session.profile,
        notice: 'You were signed out. Sign in to carry on where you were.',
      });
    }
    throw error;
  }
}

export async function refreshProfile(): Promise<Profile> {
  const {token} = session;
  const profile = await callServer<Profile>('/me');
  const isNews =
    token === session.token &&
    JSON.stringify(profile) !== JSON.stringify(session.profile);
  if (isNews && can(profile.user, 'office')) {
    setSession({token, profile});
  } else if (isNews) {
    signOut(NEEDS_OFFICE);
  }
  return profile;
}
