import {parseCount} from '@wfs/domain';
import {formatCount} from '../../utils/numbers';
import {enqueue} from '../outbox/enqueue';
import type {Count} from '../outbox/writes';
import type {AppThunk} from '../state';
import {
  draftChanged,
  refusedCountDropped,
  type CountDraft,
} from './countsSlice';
import {itemKey, type StockItem} from './stockItems';

export const saveCount =
  ({product_id, variant_id, name, counted, previous}: Count): AppThunk =>
  dispatch => {
    const record = itemKey({product_id, variant_id});
    dispatch(
      enqueue({
        kind: 'count',
        record,
        label: `${name} counted as ${formatCount(counted)}`,
        product_id,
        variant_id,
        name,
        counted,
        previous,
      }),
    );
    dispatch(refusedCountDropped(record));
  };

/** Saves the rows that were counted, and no others. */
export const saveDraft =
  (draft: CountDraft, items: StockItem[]): AppThunk =>
  (dispatch, getState, {toast}) => {
    for (const item of items) {
      const tally = draft.tallies[item.key];
      const counted = tally && parseCount(tally.typed).value;
      if (tally && counted !== undefined) {
        const name = [draft.name, item.combination].filter(Boolean).join(', ');
        dispatch(saveCount({...item, name, counted, previous: tally.previous}));
      }
    }
    dispatch(draftChanged({...draft, tallies: {}}));
    toast({
      level: 'success',
      title: `Counted: ${draft.name}`,
      detail: getState().connection.reachable
        ? undefined
        : 'It is sent once you are back online.',
    });
  };
