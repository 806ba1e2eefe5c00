import type {Page} from '@wfs/domain';
import {callServer} from '../session/session';
import {editsOnly, fieldInForm, type Fields} from './edits';
import {replyOf, RequestError} from './http';

function pathOf(collection: string, id: string): string {
  return `/office/${collection}/${encodeURIComponent(id)}`;
}

export function readRecord<Item>(
  collection: string,
  id: string,
): Promise<Item> {
  return callServer(pathOf(collection, id));
}

/** Parameters without a value are left out. */
export function readPage<Item>(
  collection: string,
  query: Fields,
): Promise<Page<Item>> {
  const given = Object.entries(query).flatMap(([name, value]) =>
    value ? [[name, String(value)]] : [],
  );
  return callServer(`/office/${collection}?${new URLSearchParams(given)}`);
}

export function putRecord<Item>(
  collection: string,
  id: string,
  body: Fields,
): Promise<Item> {
  return callServer(pathOf(collection, id), {method: 'PUT', body});
}

export async function saveEdits<Item>(
  collection: string,
  id: string,
  opened: Fields,
  edited: Fields,
): Promise<Item> {
  const update = editsOnly(
    opened,
    edited,
    await readRecord<Fields>(collection, id),
  );
  try {
    return await putRecord(collection, id, update);
  } catch (error) {
    const {field, ...reply} = replyOf(error);
    throw new RequestError({
      ...reply,
      field: field && fieldInForm(field, update, edited),
    });
  }
}
