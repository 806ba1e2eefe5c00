import type {LineReadiness, LineRev} from '../schemas';
import {isInWarehouse, statusFromReadiness, type OrderStatus} from './status';

export interface ReadyWrite {
  ready: boolean;
  lines: readonly LineRev[];
}

export interface Actor {
  id: string;
  display_name: string;
}

interface ReadyState {
  status: OrderStatus;
  line_count: number;
  ready_count: number;
  /** At least the lines that the write names; a missing one counts as removed. */
  lines: readonly (LineRev & {ready: boolean})[];
}

export interface ReadyVerdict {
  /** The new state of each line that the write changes. */
  accepted: LineReadiness[];
  refused: string[];
  ready_count: number;
  status: OrderStatus;
}

/**
 * Decides a Ready write line by line. The server stores the verdict, and the
 * phone runs it over its cached order to show the taps that are still waiting.
 */
export function judgeReady(
  order: ReadyState,
  write: ReadyWrite,
  actor: Actor,
  at: string,
): ReadyVerdict {
  const unsettled = new Map(write.lines.map(line => [line.id, line.rev]));
  const editable = isInWarehouse(order.status);
  const accepted: LineReadiness[] = [];
  let readyCount = order.ready_count;

  for (const line of editable ? order.lines : []) {
    if (unsettled.get(line.id) === line.rev) {
      unsettled.delete(line.id);
      readyCount += Number(write.ready) - Number(line.ready);
      accepted.push({
        id: line.id,
        rev: line.rev + 1,
        ready: write.ready,
        ready_by: write.ready ? actor.id : null,
        ready_by_name: write.ready ? actor.display_name : null,
        ready_at: write.ready ? at : null,
      });
    }
  }

  return {
    accepted,
    refused: [...unsettled.keys()],
    ready_count: readyCount,
    status: editable
      ? statusFromReadiness(readyCount, order.line_count)
      : order.status,
  };
}
