import type {Page} from '@wfs/domain';
import type {DataProvider} from 'react-admin';
import {putRecord, readPage, readRecord, saveEdits} from './records';

/** React-admin numbers its pages, and the server follows cursors. This holds the cursor behind each page read. */
const cursors = new Map<string, string | null>();

async function readNumberedPage<Item>(
  collection: string,
  query: object,
  wanted: number,
): Promise<Page<Item>> {
  const behind = (number: number): string =>
    JSON.stringify([collection, query, number]);
  const first = cursors.has(behind(wanted - 1)) ? wanted : 1;
  for (let number = first; number <= wanted; number++) {
    const cursor = cursors.get(behind(number - 1));
    if (cursor === null) {
      break;
    }
    const page = await readPage<Item>(collection, {...query, cursor});
    cursors.set(behind(number), page.next);
    if (number === wanted) {
      return page;
    }
  }
  return {items: [], next: null};
}

/** The methods that the pages use. The Office API deletes nothing. */
const methods: Pick<DataProvider, 'getList' | 'getOne' | 'create' | 'update'> =
  {
    async getList(collection, {filter, pagination}) {
      const {page = 1, perPage: limit} = pagination ?? {};
      const {items, next} = await readNumberedPage<never>(
        collection,
        {...filter, limit},
        page,
      );
      return {
        data: items,
        pageInfo: {hasPreviousPage: page > 1, hasNextPage: next !== null},
      };
    },
    getOne: async (collection, {id}) => ({
      data: await readRecord(collection, String(id)),
    }),
    create: async (collection, {data}) => ({
      data: await putRecord(collection, data.id!, data),
    }),
    update: async (collection, {id, data, previousData}) => ({
      data: await saveEdits(collection, String(id), previousData, data),
    }),
  };

export const dataProvider = methods as DataProvider;
