import {createSelector} from '@reduxjs/toolkit';
import type {OrderLine, Refusal} from '@wfs/domain';
import {selectWritesTo} from '../outbox/selectors';
import type {AppState} from '../state';
import type {LineEdit} from './officeEdits';
import {isReadyWrite, selectShownLine} from './shownOrder';
import {selectCanMark} from './taps';

/** All that one row shows. Its fields keep their identity until that row changes. */
export interface LineState {
  /** Undefined once the office has removed the line. */
  line: OrderLine | undefined;
  putBack: OrderLine | undefined;
  canMark: boolean;
  unsent: 'waiting' | 'set_aside' | undefined;
  refusal: Refusal | undefined;
  edit: LineEdit | undefined;
}

const selectUnsent = createSelector(
  selectWritesTo,
  (writes): Map<string, LineState['unsent']> => {
    const unsent = writes.some(write => write.set_aside)
      ? 'set_aside'
      : 'waiting';
    return new Map(
      writes
        .filter(isReadyWrite)
        .flatMap(write => write.lines.map(line => [line.id, unsent])),
    );
  },
);

export function selectLineState(
  state: AppState,
  orderId: string,
  lineId: string,
): LineState {
  const line = selectShownLine(state, orderId, lineId);
  const memo = state.memos[orderId];
  const edit = memo?.edits[lineId];
  return {
    line,
    putBack: memo?.putBack[lineId],
    canMark: selectCanMark(state, orderId),
    unsent: selectUnsent(state, orderId).get(lineId),
    refusal: memo?.refusals[lineId],
    edit: edit?.rev === line?.rev && !line?.ready ? edit : undefined,
  };
}
