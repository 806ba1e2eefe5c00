import type {ReactElement} from 'react';
import {useSelectWhileFocused} from '../../hooks/useSelectWhileFocused';
import {SyncBanner} from '../Sync/SyncBanner';

/** The banner of a screen that reads the cached catalogue. */
export function CatalogueBanner(): ReactElement {
  return (
    <SyncBanner
      updatedAt={useSelectWhileFocused(state => state.catalogue.sync.updatedAt)}
    />
  );
}
