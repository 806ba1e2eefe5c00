import type {ProductChanges} from '@wfs/domain';
import {callServer} from '../api/callServer';
import type {SessionScope} from '../session/scope';
import {productsDropped, productsReceived, syncMoved} from './catalogueSlice';

/** Few enough to arrive on a weak signal, and to be taken in between two frames. */
const PAGE_PRODUCTS = 250;

export interface FeedReader {
  readPage(): Promise<'caught_up' | 'more' | 'failed'>;
  /** Fetches every product again. The copy stays in use meanwhile. */
  startOver(): void;
}

/** Follows `GET /products/changes` into the cached catalogue. */
export function createFeedReader({
  dispatch,
  getState,
}: SessionScope): FeedReader {
  /**
   * A fill over an old copy. What it does not bring is dropped at its end, so its
   * cursor is not stored. A first fill's is, and goes on after a restart.
   */
  let refill: {cursor?: string; unseen: Set<string>} | null = null;
  let round = 0;

  function startOver(): void {
    round += 1;
    refill = null;
    dispatch(syncMoved({cursor: undefined}));
  }

  function takeIn({items, next: cursor, more}: ProductChanges): void {
    dispatch(productsReceived(items));
    if (refill) {
      const {unseen} = refill;
      items.forEach(({id}) => unseen.delete(id));
      refill = more ? {cursor, unseen} : null;
      if (refill) {
        return;
      }
      dispatch(productsDropped([...unseen]));
    }
    dispatch(syncMoved(more ? {cursor} : {cursor, updatedAt: Date.now()}));
  }

  async function readPage(): ReturnType<FeedReader['readPage']> {
    const {chunks, sync} = getState().catalogue;
    if (!sync.cursor && chunks.length > 0) {
      refill ??= {unseen: new Set(chunks.flat().map(({id}) => id))};
    }
    const askedIn = round;
    const {data, error} = await dispatch(
      callServer<ProductChanges>({
        path: '/products/changes',
        query: {cursor: (refill ?? sync).cursor, limit: PAGE_PRODUCTS},
        expects: 'more',
      }),
    );
    // A count or a permission changed the copy meanwhile, and this page may be from before.
    if (askedIn !== round || chunks !== getState().catalogue.chunks) {
      return 'more';
    }
    if (!error) {
      takeIn(data);
      return data.more ? 'more' : 'caught_up';
    }
    if (error.code === 'cursor_expired' || error.status === 400) {
      startOver();
    }
    return 'failed';
  }

  return {readPage, startOver};
}
