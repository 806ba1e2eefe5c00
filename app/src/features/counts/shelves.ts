import type {Shelf} from '../storage/mirror';
import {
  draftsRestored,
  refusedCountsRestored,
  type CountDraft,
  type RefusedCount,
} from './countsSlice';

export const countDraftsShelf: Shelf<CountDraft> = {
  name: 'count-drafts',
  select: state => state.counts.drafts,
  restored: draftsRestored,
};

export const refusedCountsShelf: Shelf<RefusedCount> = {
  name: 'refused-counts',
  select: state => state.counts.refused,
  restored: refusedCountsRestored,
};
