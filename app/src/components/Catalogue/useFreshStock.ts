import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {stockWanted} from '../../features/catalogue/catalogueSlice';
import {useDispatcher} from '../../store/hooks';

export const STOCK_INTERVAL_MS = 5_000;

/** Keeps the cached levels current for as long as the screen is in front. */
export function useFreshStock(): void {
  const dispatch = useDispatcher();
  useFocusEffect(
    useCallback(() => {
      dispatch(stockWanted());
      const timer = setInterval(
        () => dispatch(stockWanted()),
        STOCK_INTERVAL_MS,
      );
      return () => clearInterval(timer);
    }, [dispatch]),
  );
}
