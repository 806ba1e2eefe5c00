import type {Product} from '@wfs/domain';
import {useEffect, useState, type Dispatch, type SetStateAction} from 'react';
import {draftChanged, type Tallies} from '../../features/counts/countsSlice';
import {saveDraft} from '../../features/counts/saveCounts';
import type {StockItem} from '../../features/counts/stockItems';
import {useThrottled} from '../../hooks/useThrottled';
import {useAppStore} from '../../store/hooks';

export type ChangeTallies = Dispatch<SetStateAction<Tallies>>;

interface Counting {
  tallies: Tallies;
  change: ChangeTallies;
  saved: boolean;
  save(items: StockItem[]): void;
  discard(): void;
}

/** Every tap counts and shows at once. Only storing the numbers is throttled. */
export function useTallies({id: product_id, name}: Product): Counting {
  const {dispatch, getState} = useAppStore();
  const [tallies, change] = useState(
    () => getState().counts.drafts[product_id]?.tallies ?? {},
  );
  const [saved, setSaved] = useState(false);

  const settled = useThrottled(tallies);
  useEffect(() => {
    if (!saved) {
      dispatch(draftChanged({product_id, name, tallies: settled}));
    }
  }, [dispatch, product_id, name, settled, saved]);

  return {
    tallies,
    change,
    saved,
    save(items) {
      setSaved(true);
      dispatch(saveDraft({product_id, name, tallies}, items));
    },
    discard: () => dispatch(draftChanged({product_id, name, tallies: {}})),
  };
}
