import {
  foldText,
  matchesWords,
  searchWords,
  type OrderSummary,
} from '@wfs/domain';
import type {OrderFilter} from './ordersApi';

const searchTexts = new WeakMap<OrderSummary, string>();

function searchText(order: OrderSummary): string {
  const text =
    searchTexts.get(order) ??
    foldText(`${order.number} ${order.customer.name}`);
  searchTexts.set(order, text);
  return text;
}

export function newestFirst(a: OrderSummary, b: OrderSummary): number {
  if (a.created_at !== b.created_at) {
    return a.created_at < b.created_at ? 1 : -1;
  }
  return 0;
}

interface Sources {
  cached: OrderSummary[];
  /** The server's pages so far. */
  listed: OrderSummary[];
  /** Whether further pages are within reach. Older cached orders then wait for theirs. */
  morePages: boolean;
}

/**
 * The cache knows every open order, live, and the server's pages add history.
 * So the list answers at once, also offline, and no change needs a refetch.
 */
export function listOrders(
  {cached, listed, morePages}: Sources,
  {q, status}: OrderFilter,
): OrderSummary[] {
  const words = searchWords(q);
  const oldestListed = (morePages && listed.at(-1)?.created_at) || '';
  const orders = new Map(listed.map(order => [order.id, order]));
  for (const order of cached) {
    const onPage = orders.get(order.id);
    const belongs = onPage
      ? order.version >= onPage.version
      : order.created_at >= oldestListed &&
        (words.length === 0 || matchesWords(searchText(order), words));
    if (belongs) {
      orders.set(order.id, order);
    }
  }
  return [...orders.values()]
    .filter(order => status === null || order.status === status)
    .sort(newestFirst);
}
