import type {ReactElement} from 'react';
import {useSelect} from '../../store/hooks';
import {SyncBanner} from '../Sync/SyncBanner';

/** The banner of a screen that reads the cached catalogue. */
export function CatalogueBanner(): ReactElement {
  return (
    <SyncBanner
      updatedAt={useSelect(state => state.catalogue.sync.updatedAt)}
    />
  );
}
