import type {SessionScope} from '../session/scope';
import {createTask} from '../session/task';
import {catalogueRestored} from './catalogueSlice';
import {openStoredCatalogue} from './storedCatalogue';

/** Restores the catalogue behind the first screen, stores each change, and erases it on signing out. */
export async function keepCatalogueStored(scope: SessionScope): Promise<void> {
  const {dispatch, getState, services} = scope;
  const stored = openStoredCatalogue(scope);
  scope.onEnd(() => {
    if (!getState().auth.session) {
      // Broken storage must not stop anyone from signing out.
      stored.erase().catch(() => {});
    }
  });

  let latest = await stored.read();
  if (!scope.isActive()) {
    return;
  }

  let warned = false;
  const task = createTask(scope, async () => {
    try {
      await stored.write(latest);
      return 'done';
    } catch {
      if (!warned) {
        services.toast({
          level: 'error',
          title: 'Could not save the products for offline use',
          detail: 'Free some space on this phone.',
        });
      }
      warned = true;
      return 'retry';
    }
  });
  scope.on(
    () => {
      const {chunks, sync} = getState().catalogue;
      return chunks !== latest.chunks || sync !== latest.sync;
    },
    () => {
      latest = getState().catalogue;
      task.run();
    },
  );
  dispatch(catalogueRestored(latest));
}
