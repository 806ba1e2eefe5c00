import type {OrderLine, Refusal} from '@wfs/domain';
import type {Tone} from '../../constants/theme';
import type {LineState} from '../../features/orders/lineState';
import type {LineEdit} from '../../features/orders/officeEdits';
import {formatRecent} from '../../utils/dates';

/** A line's state in words. */
export interface Remark {
  text: string;
  tone: Tone;
}

function describeEdit(edit: LineEdit): string {
  switch (edit.what) {
    case 'added':
      return 'Added by the office';
    case 'quantity':
      return `Quantity changed, was ${edit.was}`;
    case 'product':
      return `Item changed, was ${edit.was}`;
  }
}

function describeRefusal({code}: Refusal, line: OrderLine): string {
  switch (code) {
    case 'stale_line':
      return line.ready
        ? `Refused: ${line.ready_by_name} was first`
        : 'Refused: changed elsewhere';
    case 'order_closed':
      return 'Refused: the order is closed';
    case 'discarded':
      return 'Tap discarded';
    default:
      return 'Refused: not allowed';
  }
}

export function lineRemark(
  line: OrderLine,
  {unsent, refusal, edit}: LineState,
): Remark {
  const state = line.ready ? 'Ready' : 'Not ready';
  if (line.delivery_result === 'delivered') {
    return {tone: 'green', text: 'Delivered'};
  }
  if (line.delivery_result === 'not_taken') {
    return {
      tone: 'red',
      text: line.not_taken_reason
        ? `Not taken: ${line.not_taken_reason}`
        : 'Not taken',
    };
  }
  if (unsent) {
    return unsent === 'waiting'
      ? {tone: 'amber', text: `${state} · Waiting to send`}
      : {tone: 'red', text: `${state} · Not sent: server fault`};
  }
  if (refusal) {
    return {
      tone: 'red',
      text: edit
        ? `Refused · ${describeEdit(edit)}`
        : `${state} · ${describeRefusal(refusal, line)}`,
    };
  }
  if (edit) {
    return {tone: 'orange', text: `${state} · ${describeEdit(edit)}`};
  }
  const signed = line.ready_at
    ? ` · ${formatRecent(line.ready_at)} · ${line.ready_by_name}`
    : '';
  return {tone: line.ready ? 'green' : 'grey', text: state + signed};
}
