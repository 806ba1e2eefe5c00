import type {Keystore} from '../../types/services';
import type {SessionScope} from '../session/scope';
import {unwrap, wrap} from '../storage/envelope';
import {profileChanged, type Session} from './accountSlice';

const FORMAT = 1;

export async function readStoredSession(
  keystore: Keystore,
): Promise<Session | undefined> {
  return unwrap(await keystore.read().catch(() => null), FORMAT) as
    Session | undefined;
}

/** The profile is kept beside the token, so that the app starts in a dead spot. */
export function keepSessionStored(scope: SessionScope): void {
  const {keystore, toast} = scope.services;
  const save = (): void => {
    keystore.write(wrap(scope.getState().auth.session, FORMAT)).catch(() =>
      toast({
        level: 'error',
        title: 'This phone could not keep your sign-in',
        detail: 'You will need to sign in again after closing the app.',
      }),
    );
  };
  save();
  scope.on(profileChanged.match, save);
}
