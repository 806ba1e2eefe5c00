import {answersShelf, keepAnswers} from '../answers/keepAnswers';
import {keepProfileFresh} from '../auth/keepProfileFresh';
import {keepSessionStored} from '../auth/storedSession';
import {keepCatalogueFresh} from '../catalogue/keepCatalogueFresh';
import {keepCatalogueStored} from '../catalogue/keepCatalogueStored';
import {countDraftsShelf, refusedCountsShelf} from '../counts/shelves';
import {keepDeliveriesTidy} from '../delivery/keepDeliveriesTidy';
import {keepUploadingPhotos} from '../delivery/keepUploadingPhotos';
import {
  marksShelf,
  photosShelf,
  refusedResultsShelf,
} from '../delivery/shelves';
import {keepPolling} from '../live/keepPolling';
import {keepSocketOpen} from '../live/keepSocketOpen';
import {keepNotified} from '../notifications/keepNotified';
import {keepOrdersFresh} from '../orders/keepOrdersFresh';
import {memosShelf, ordersShelf, orderSyncShelf} from '../orders/shelves';
import {outboxShelf} from '../outbox/shelf';
import type {Shelf} from '../storage/mirror';
import type {SessionScope} from './scope';

/** The user's own unsent work. It stays on the phone through a sign-out. */
export const QUEUE_SHELVES: Shelf[] = [
  outboxShelf,
  countDraftsShelf,
  refusedCountsShelf,
  marksShelf,
  refusedResultsShelf,
  photosShelf,
];

/** What can be fetched again, restored in this order. Signing out clears it. */
export const CACHE_SHELVES: Shelf[] = [
  ordersShelf,
  orderSyncShelf,
  memosShelf,
  answersShelf,
];

/** What runs in the background for as long as someone is signed in. */
export const WORKERS: ((scope: SessionScope) => void)[] = [
  keepSessionStored,
  keepProfileFresh,
  keepOrdersFresh,
  keepCatalogueStored,
  keepCatalogueFresh,
  keepDeliveriesTidy,
  keepUploadingPhotos,
  keepAnswers,
  keepNotified,
  keepSocketOpen,
  keepPolling,
];
