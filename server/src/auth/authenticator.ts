import {SIGN_IN_MESSAGES} from '@wfs/domain';
import type {Actor, Context} from '../context';
import {ApiError} from '../errors';
import {resumeSession, type Session} from './sessions';

const REMEMBER_MS = 60_000;

export function signInRefusal(code: keyof typeof SIGN_IN_MESSAGES): ApiError {
  return new ApiError(401, {code, message: SIGN_IN_MESSAGES[code]});
}

/**
 * Turns a token into its user. To spare each request a query it remembers
 * sessions briefly, and only while it hears of every change to an account.
 */
export class Authenticator {
  private readonly sessions = new Map<string, Session>();
  private clearedAt = 0;
  private eventsHeard = 0;
  private listening = false;

  constructor(private readonly context: Context) {}

  /** Throws a 401 for a token that is wrong, expired or revoked, or whose user is disabled. */
  async identify(token: string): Promise<Actor> {
    if (performance.now() - this.clearedAt > REMEMBER_MS) {
      this.clear();
    }
    const session = this.sessions.get(token) ?? (await this.load(token));
    if (!session || session.expiresAt <= this.context.now().getTime()) {
      throw new ApiError(401, {
        code: 'unauthorized',
        message: 'Please sign in.',
      });
    }
    if (!session.actor.active) {
      throw signInRefusal('account_disabled');
    }
    return session.actor;
  }

  forget(userId: string): void {
    this.eventsHeard++;
    for (const [token, {actor}] of this.sessions) {
      if (actor.id === userId) {
        this.sessions.delete(token);
      }
    }
  }

  setListening(listening: boolean): void {
    this.eventsHeard++;
    this.listening = listening;
    this.clear();
  }

  private clear(): void {
    this.sessions.clear();
    this.clearedAt = performance.now();
  }

  private async load(token: string): Promise<Session | undefined> {
    const heardBefore = this.eventsHeard;
    const session = token
      ? await resumeSession(this.context, token)
      : undefined;
    if (this.eventsHeard !== heardBefore) {
      return this.load(token); // What was read may be older than that event.
    }
    if (session && this.listening) {
      this.sessions.set(token, session);
    }
    return session;
  }
}
