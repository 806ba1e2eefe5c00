import {variantLabel, type Order, type OrderLine} from '@wfs/domain';
import {countOf} from '../../utils/numbers';
import {findLine} from './lineIndex';

/** What the office did to a line. It is news until the line's `rev` moves on. */
export type LineEdit = {rev: number} & (
  | {what: 'added'}
  | {what: 'quantity'; was: number}
  | {what: 'product'; was: string}
);

export interface OfficeEdits {
  edits: Record<string, LineEdit>;
  /** Picked lines that left the order, so their goods go back on the shelf. */
  putBack: Record<string, OrderLine>;
}

function editOf(
  before: OrderLine | undefined,
  after: OrderLine,
): LineEdit | null {
  const {rev} = after;
  if (!before) {
    return {rev, what: 'added'};
  }
  if (before.product_id !== after.product_id) {
    return {rev, what: 'product', was: before.name};
  }
  if (before.variant_id !== after.variant_id) {
    return {rev, what: 'product', was: variantLabel(before.attributes)};
  }
  return before.quantity === after.quantity
    ? null
    : {rev, what: 'quantity', was: before.quantity};
}

/** Compares the order as this phone showed it with the server's new one. */
export function findOfficeEdits(shown: Order, next: Order): OfficeEdits | null {
  const edits = next.lines.flatMap(line => {
    const edit = editOf(findLine(shown, line.id), line);
    return edit ? [[line.id, edit] as const] : [];
  });
  const putBack = shown.lines.filter(
    line => line.ready && !findLine(next, line.id),
  );
  return edits.length + putBack.length === 0
    ? null
    : {
        edits: Object.fromEntries(edits),
        putBack: Object.fromEntries(putBack.map(line => [line.id, line])),
      };
}

/** Empty when there is nothing to tell. */
export function describeEdits(
  found: OfficeEdits | null | undefined,
  notesChanged: boolean,
): string {
  const putBack = Object.keys(found?.putBack ?? {}).length;
  const toCheck = Object.keys(found?.edits ?? {}).length;
  return [
    putBack > 0 && `${countOf(putBack, 'line')} to put back`,
    toCheck > 0 && `${countOf(toCheck, 'line')} to check`,
    notesChanged && 'New notes',
  ]
    .filter(Boolean)
    .join(' · ');
}
