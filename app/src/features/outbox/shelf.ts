import type {Shelf} from '../storage/mirror';
import {isKnownKind} from './kinds';
import {writesRestored} from './outboxSlice';
import type {Write} from './writes';

export const outboxShelf: Shelf<Write> = {
  name: 'outbox',
  select: state => state.outbox.writes,
  restored: writesRestored,
  accepts: isKnownKind,
};
