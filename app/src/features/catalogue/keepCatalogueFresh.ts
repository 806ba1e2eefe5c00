import {serverApi} from '../api/serverApi';
import {profileChanged} from '../auth/accountSlice';
import {selectCan} from '../auth/profile';
import {mayBeBackOnline} from '../connection/connectionSlice';
import type {SessionScope} from '../session/scope';
import {createTask} from '../session/task';
import {
  catalogueForgotten,
  catalogueRestored,
  costsForgotten,
  stockWanted,
} from './catalogueSlice';
import {createFeedReader} from './feedReader';

/** While no screen shows stock, so that the copy is recent when a dead spot comes. */
const IDLE_INTERVAL_MS = 60_000;

/** Keeps a copy of the whole catalogue for users with Count or Lookup. */
export function keepCatalogueFresh(scope: SessionScope): void {
  const {dispatch, getState} = scope;
  const feed = createFeedReader(scope);
  const isAllowed = (): boolean => selectCan(getState(), 'count', 'lookup');

  const task = createTask(scope, async () => {
    if (!isAllowed() || !getState().catalogue.restored) {
      return 'done';
    }
    const outcome = await feed.readPage();
    if (outcome === 'more') {
      task.run();
    }
    return outcome === 'failed' ? 'retry' : 'done';
  });

  function applyPermissions(): void {
    if (!isAllowed() && getState().catalogue.chunks.length > 0) {
      feed.startOver();
      dispatch(catalogueForgotten());
    } else if (!selectCan(getState(), 'view_cost')) {
      dispatch(costsForgotten());
    }
    task.runNow();
  }

  function tick(): void {
    task.run();
    scope.after(IDLE_INTERVAL_MS, tick);
  }

  scope.after(IDLE_INTERVAL_MS, tick);
  scope.on(stockWanted.match, task.run);
  scope.on(mayBeBackOnline, task.runNow);
  scope.on(catalogueRestored.match, applyPermissions);
  scope.on(profileChanged.match, ({payload: {changed}}) => {
    if (changed.includes('view_cost')) {
      feed.startOver();
      dispatch(serverApi.util.invalidateTags(['Live']));
    }
    applyPermissions();
  });
}
