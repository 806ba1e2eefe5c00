import {LIMITS, type Permission} from '@wfs/domain';
import {ErrorReply, Id, IdParams, OfficeQuery, Page} from '@wfs/domain/schemas';
import {Type} from 'typebox';
import type {Actor} from '../context';
import {ApiError} from '../errors';
import type {Access, App} from '../http/types';
import {readRecords, saveRecords} from './collection';
import type {AnyCollection, AnyWritable} from './collections';
import {within} from './input';
import {readRecord} from './readRecord';

export function officeAccess(...others: (Permission | undefined)[]): Access {
  return {allOf: ['office', ...others.filter(other => other !== undefined)]};
}

export function addReadRoutes(app: App, collection: AnyCollection): void {
  const {name, item, filters} = collection;
  const config = {access: officeAccess(collection.permission)};
  const querystring = Type.Object({...OfficeQuery.properties, ...filters});

  app.get(
    `/office/${name}`,
    {
      config,
      schema: {
        summary: `List ${name}`,
        querystring,
        response: {200: Page(item)},
      },
    },
    ({actor, query}) =>
      collection.list(app.db, actor, {...query, ids: query.ids?.split(',')}),
  );

  app.get(
    `/office/${name}/:id`,
    {
      config,
      schema: {
        summary: `Read one of the ${name}`,
        params: IdParams,
        response: {200: item},
      },
    },
    ({actor, params}) => readRecord(app.db, actor, collection, params.id),
  );
}

export function addWriteRoutes(app: App, collection: AnyWritable): void {
  const {name, item, input, permission, writePermission} = collection;
  const config = {access: officeAccess(permission, writePermission)};
  const batch = Type.Object({
    items: Type.Array(Type.Object({id: Id, ...input.properties}), {
      maxItems: LIMITS.batchRecords,
    }),
  });
  const singular = name.slice(0, -1).replace('-', '_');
  const refusal = Type.Object({
    ...ErrorReply.properties,
    [singular]: Type.Optional(item),
  });

  /** Saves the records and reads them back. A 409 gains the record as it stands. */
  async function save(
    actor: Actor,
    items: {id: string}[],
  ): Promise<{id: string}[]> {
    const ids = items.map(record => record.id);
    try {
      await saveRecords(app, actor, collection, items);
    } catch (error) {
      if (isAboutItem(error) && error.status === 409) {
        const refused = ids.slice(error.body.item, error.body.item + 1);
        [error.body[singular]] = await readRecords(
          app.db,
          actor,
          collection,
          refused,
        );
      }
      throw error;
    }
    // The records may be users, whose next request must see the change.
    await app.caughtUp();
    return readRecords(app.db, actor, collection, ids);
  }

  app.put(
    `/office/${name}/:id`,
    {
      config,
      schema: {
        summary: `Create or update one of the ${name}`,
        params: IdParams,
        body: input,
        response: {200: item, 409: refusal},
      },
    },
    async ({actor, params, body}) =>
      (await save(actor, [{...body, id: params.id}]))[0],
  );

  app.put(
    `/office/${name}`,
    {
      config,
      bodyLimit: LIMITS.largeBodyBytes,
      schema: {
        summary: `Create or update ${name}, all or nothing`,
        body: batch,
        response: {200: Page(item), 409: refusal},
      },
    },
    async ({actor, body}) => {
      const items = await save(actor, body.items).catch((error: unknown) => {
        throw isAboutItem(error)
          ? within(`items.${error.body.item}`, error)
          : error;
      });
      return {items, next: null};
    },
  );
}

function isAboutItem(
  error: unknown,
): error is ApiError & {body: {item: number}} {
  return error instanceof ApiError && error.body.item !== undefined;
}
