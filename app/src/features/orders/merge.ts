import {copyWithStructuralSharing} from '@reduxjs/toolkit/query';
import {
  isInWarehouse,
  statusFromReadiness,
  type LineReadiness,
  type Order,
  type OrderLine,
} from '@wfs/domain';

const indexes = new WeakMap<OrderLine[], Map<string, OrderLine>>();

export function linesById({lines}: Order): Map<string, OrderLine> {
  const index =
    indexes.get(lines) ?? new Map(lines.map(line => [line.id, line]));
  indexes.set(lines, index);
  return index;
}

/** The order with these lines, and the count and status that follow from them. */
export function withLines(order: Order, lines: OrderLine[]): Order {
  const readyCount = lines.filter(line => line.ready).length;
  return {
    ...order,
    lines,
    ready_count: readyCount,
    status: isInWarehouse(order.status)
      ? statusFromReadiness(readyCount, lines.length)
      : order.status,
  };
}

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
    const known = cached && linesById(cached).get(line.id);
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
  const changes = new Map(changed.map(line => [line.id, line]));
  const lines = cached.lines.map(line => {
    const change = changes.get(line.id);
    if (change?.rev !== line.rev + 1) {
      return line;
    }
    const {rev, ready, ready_by, ready_by_name, ready_at} = change;
    return {...line, rev, ready, ready_by, ready_by_name, ready_at};
  });
  if (version === cached.version + 1) {
    return withLines({...cached, version}, lines);
  }
  return lines.every((line, index) => line === cached.lines[index])
    ? cached
    : withLines(cached, lines);
}
