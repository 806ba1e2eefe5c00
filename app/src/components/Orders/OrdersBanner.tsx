import type {ReactElement} from 'react';
import {useSelect} from '../../store/hooks';
import {SyncBanner} from '../Sync/SyncBanner';

/** The banner of a screen that reads the order cache. */
export function OrdersBanner(): ReactElement {
  return (
    <SyncBanner updatedAt={useSelect(state => state.orders.sync.updatedAt)} />
  );
}
