import {createSelector} from '@reduxjs/toolkit';
import {findProduct} from '../catalogue/chunks';
import type {AppState, AppThunk} from '../state';
import {draftChanged, type CountDraft, type RefusedCount} from './countsSlice';
import {itemKey} from './stockItems';

export type UnsavedCount = RefusedCount | CountDraft;

/** Counts that wait for the user: refused ones, then those that were left half done. */
export const selectUnsavedCounts = createSelector(
  (state: AppState) => state.counts,
  ({refused, drafts}): UnsavedCount[] => [
    ...Object.values(refused),
    ...Object.values(drafts),
  ],
);

/** The level that Save anyway would replace. It may have moved again since the refusal. */
export const selectLevelNow = createSelector(
  (state: AppState) => state.catalogue.chunks,
  (_state: AppState, count: RefusedCount) => count,
  (chunks, count): number => {
    const product = findProduct(chunks, count.product_id);
    const level = count.variant_id
      ? product?.variants.find(({id}) => id === count.variant_id)
      : product;
    return level?.stock ?? count.stock ?? count.previous;
  },
);

/** Puts the refused number back on the counter. The refusal stays until a count is saved. */
export const beginRecount =
  (count: RefusedCount): AppThunk =>
  (dispatch, getState) => {
    const {product_id, name, counted} = count;
    const tally = {
      typed: String(counted),
      previous: selectLevelNow(getState(), count),
    };
    const begun = getState().counts.drafts[product_id]?.tallies;
    dispatch(
      draftChanged({
        product_id,
        name,
        tallies: {[itemKey(count)]: tally, ...begun},
      }),
    );
  };
