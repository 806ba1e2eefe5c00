import {copyWithStructuralSharing} from '@reduxjs/toolkit/query';
import type {LineReadiness, Order} from '@wfs/domain';
import {findLine, withLines, withReadiness} from './lineIndex';

/**
 * Takes in a whole order. Replies arrive in any sequence, so neither the order
 * nor a line ever goes back. Unchanged lines stay the same objects, which spares
 * their rows a redraw. No screen shows an order's costs, so they are not kept.
 */
export function mergeOrder(cached: Order | undefined, incoming: Order): Order {
  if (cached && incoming.version < cached.version) {
    return cached;
  }
  const lines = incoming.lines.map(sent => {
    const line = {...sent};
    delete line.unit_cost;
    const known = findLine(cached, line.id);
    return known && known.rev > line.rev
      ? known
      : copyWithStructuralSharing(known, line);
  });
  return withLines(
    {
      ...incoming,
      customer: copyWithStructuralSharing(cached?.customer, incoming.customer),
    },
    lines,
  );
}

/**
 * Takes in the lines that one Ready write changed. A skipped `version` or `rev`
 * hides an edit that this phone has not seen, so it is not adopted: a later tap
 * or Dispatch would otherwise vouch for that edit.
 */
export function mergeReadiness(
  cached: Order,
  version: number,
  changed: readonly LineReadiness[],
): Order {
  const lines = changed.flatMap(
    ({id, rev, ready, ready_by, ready_by_name, ready_at}) => {
      const line = findLine(cached, id);
      return line?.rev === rev - 1
        ? {...line, rev, ready, ready_by, ready_by_name, ready_at}
        : [];
    },
  );
  return withReadiness(
    version === cached.version + 1 ? {...cached, version} : cached,
    lines,
  );
}
