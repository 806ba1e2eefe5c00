import type {ApiRequest, ApiResult} from '../api/http';
import {countKind} from '../counts/countKind';
import {deliveryKind} from '../delivery/deliveryKind';
import {readyKind} from '../orders/readyKind';
import type {AppThunk} from '../state';
import type {Write} from './writes';

/** What the outbox needs to know about one kind of write. */
export interface WriteKind<Kind extends Write, Reply = unknown> {
  request(write: Kind): ApiRequest;
  /** Takes in the final answer. After a crash it may run again for the same write. */
  settle(write: Kind, answer: ApiResult<Reply>): AppThunk;
}

const KINDS: {[Kind in Write as Kind['kind']]: WriteKind<Kind>} = {
  ready: readyKind,
  count: countKind,
  delivery: deliveryKind,
};

export function isKnownKind(write: Write): boolean {
  return write.kind in KINDS;
}

export function kindOf(write: Write): WriteKind<Write> {
  return KINDS[write.kind];
}
