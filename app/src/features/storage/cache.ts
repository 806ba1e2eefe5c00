import type {Services} from '../../types/services';
import type {Session} from '../auth/accountSlice';
import type {SessionScope} from '../session/scope';
import {createMirror, keyPrefix, type Shelf} from './mirror';

/** Raise it when a cached shape changes: phones then fetch everything again. */
const CACHE_FORMAT = 1;
const SAVE_DELAY_MS = 200;

export async function clearCache(
  {cacheStorage}: Services,
  session: Session,
): Promise<void> {
  try {
    const keys = await cacheStorage.getAllKeys();
    await cacheStorage.removeMany(
      keys.filter(key => key.startsWith(keyPrefix(session))),
    );
  } catch {
    // Broken storage must not stop anyone from signing in or out.
  }
}

/** Restores the cache and keeps it stored. Resolves to a function that stores it right now. */
export async function mirrorCache(
  scope: SessionScope,
  shelves: Shelf[],
): Promise<() => Promise<void>> {
  let cancelSave: (() => void) | null = null;
  let warned = false;

  const mirror = createMirror(scope, {
    storage: scope.services.cacheStorage,
    format: CACHE_FORMAT,
    shelves,
    outlivesSession: false,
    onChange: () => (cancelSave ??= scope.after(SAVE_DELAY_MS, save)),
  });

  async function save(): Promise<void> {
    cancelSave?.();
    cancelSave = null;
    await mirror.save().catch(() => {
      if (!warned) {
        scope.services.toast({
          level: 'error',
          title: 'Could not save for offline use',
          detail: 'Free some space on this phone.',
        });
      }
      warned = true;
    });
  }

  await mirror.restore().catch(() => clearCache(scope.services, scope.session));
  return save;
}
