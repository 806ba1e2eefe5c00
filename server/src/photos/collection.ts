import {DeliveryPhoto, Id} from '@wfs/domain/schemas';
import {sql} from 'kysely';
import {Type} from 'typebox';
import {byColumn, readPage} from '../db/lists';
import {orderCustomerName, related, relatedHoldsWords} from '../db/related';
import type {Collection} from '../office/collection';

export const photos: Collection<DeliveryPhoto, {order_id: string}> = {
  name: 'photos',
  item: DeliveryPhoto,
  filters: {order_id: Type.Optional(Id)},

  list: (db, actor, {order_id, ...query}) =>
    readPage(
      db
        .selectFrom('photos')
        .select(['id', 'order_id', 'taken_by', 'taken_at'])
        .select([
          sql<string>`'/photos/' || id`.as('storage_path'),
          related('photos.order_id', 'orders', 'number').as('order_number'),
          orderCustomerName('photos.order_id').as('customer_name'),
          related('photos.taken_by', 'users', 'display_name').as(
            'taken_by_name',
          ),
        ])
        .where(({and}) => and({company_id: actor.company_id, order_id}))
        .where(relatedHoldsWords('photos.order_id', 'orders', query.q)),
      query,
      byColumn('photos', 'taken_at', 'desc'),
    ),
};
