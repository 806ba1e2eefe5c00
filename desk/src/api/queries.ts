import {
  QueryClient,
  queryOptions,
  type QueryFilters,
} from '@tanstack/react-query';
import {refreshProfile} from '../session/session';

const REST_MS = 500;

/** Its failure is what shows the page to be out of touch with the server. */
export const profileQuery = queryOptions({
  queryKey: ['profile'],
  queryFn: refreshProfile,
});

/** React-admin's keys are `[collection, method, parameters]`. */
const RECORDS: QueryFilters = {
  predicate: ({queryKey: [, method]}) =>
    method === 'getList' || method === 'getOne',
};

export function createQueryClient(): QueryClient {
  return new QueryClient({
    // Offline, a read fails and says so. The live connection tries it again.
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnWindowFocus: false,
      },
    },
  });
}

/** Returns a function that reads the records on screen again. A burst of calls becomes few rounds. */
export function recordRefresher(queries: QueryClient): () => Promise<void> {
  let due = false;
  let running = false;
  return async () => {
    due = true;
    if (running) {
      return;
    }
    running = true;
    while (due) {
      // A read that is already under way may predate the change.
      due = queries.isFetching(RECORDS) > 0;
      await queries.invalidateQueries(RECORDS, {cancelRefetch: false});
      await new Promise(resolve => setTimeout(resolve, REST_MS));
    }
    running = false;
  };
}
