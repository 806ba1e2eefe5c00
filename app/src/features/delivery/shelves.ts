import type {Shelf} from '../storage/mirror';
import {
  marksRestored,
  refusedResultsRestored,
  type Marks,
  type RefusedResult,
} from './deliveriesSlice';
import {photosRestored, type KeptPhoto} from './photosSlice';

export const marksShelf: Shelf<Marks> = {
  name: 'delivery-marks',
  select: state => state.deliveries.marks,
  restored: marksRestored,
};

export const refusedResultsShelf: Shelf<RefusedResult> = {
  name: 'refused-deliveries',
  select: state => state.deliveries.refused,
  restored: refusedResultsRestored,
};

export const photosShelf: Shelf<KeptPhoto> = {
  name: 'photos',
  select: state => state.photos.kept,
  restored: photosRestored,
};
