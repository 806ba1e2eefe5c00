import {
  isInWarehouse,
  statusFromReadiness,
  type Order,
  type OrderLine,
} from '@wfs/domain';

interface LineIndex {
  /** The lines as they were when the index was made. Only their readiness can be out of date. */
  lines: readonly OrderLine[];
  places: Map<string, number>;
}

const indexes = new WeakMap<OrderLine[], LineIndex>();

/** The same object through every change of readiness, so that a tap never walks a long order. */
export function indexOf({lines}: Order): LineIndex {
  const index = indexes.get(lines) ?? {
    lines,
    places: new Map(lines.map((line, place) => [line.id, place])),
  };
  indexes.set(lines, index);
  return index;
}

export function findLine(
  order: Order | undefined,
  id: string,
): OrderLine | undefined {
  return order?.lines[indexOf(order).places.get(id) ?? -1];
}

/** The order with these lines, and the count and status that follow from them. */
export function withLines(
  order: Order,
  lines: OrderLine[],
  readyCount: number = lines.filter(line => line.ready).length,
): Order {
  return {
    ...order,
    lines,
    ready_count: readyCount,
    status: isInWarehouse(order.status)
      ? statusFromReadiness(readyCount, lines.length)
      : order.status,
  };
}

/** Puts in some of the order's own lines, of which only the readiness has changed. */
export function withReadiness(order: Order, changed: OrderLine[]): Order {
  if (changed.length === 0) {
    return order;
  }
  const index = indexOf(order);
  const lines = [...order.lines];
  let readyCount = order.ready_count;
  for (const line of changed) {
    const place = index.places.get(line.id)!;
    readyCount += Number(line.ready) - Number(lines[place]!.ready);
    lines[place] = line;
  }
  indexes.set(lines, index);
  return withLines(order, lines, readyCount);
}
