import type {DeliveryPhoto, Page} from '@wfs/domain';
import type {Actor} from '../context';
import type {ListQuery} from '../db/lists';
import {related} from '../db/related';
import {loadRows} from '../db/rows';
import type {Db} from '../db/tables';
import {seesDelivery} from '../delivery/access';
import {notFound} from '../errors';
import {photos} from './collection';

export async function listOrderPhotos(
  db: Db,
  actor: Actor,
  orderId: string,
  query: ListQuery,
): Promise<Page<DeliveryPhoto>> {
  const order = (await loadRows({db, actor}, 'orders', [orderId])).get(orderId);
  if (!order || !seesDelivery(actor, order)) {
    throw notFound('Order');
  }
  return photos.list(db, actor, {...query, order_id: orderId});
}

export async function readJpeg(
  db: Db,
  actor: Actor,
  id: string,
): Promise<Buffer> {
  const photo = await db
    .selectFrom('photos')
    .select([
      'jpeg',
      related('photos.order_id', 'orders', 'driver_id').as('driver_id'),
    ])
    .where('company_id', '=', actor.company_id)
    .where('id', '=', id)
    .executeTakeFirst();
  if (!photo || !seesDelivery(actor, photo)) {
    throw notFound('Photo');
  }
  return photo.jpeg;
}
