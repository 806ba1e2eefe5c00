import {hash, randomUUID} from 'node:crypto';
import {isInWarehouse, NOT_DISPATCHED, type DeliveryPhoto} from '@wfs/domain';
import {recordChanges} from '../changes/record';
import type {Actor, Context} from '../context';
import {lockDelivery} from '../delivery/access';
import {badInput, conflict} from '../errors';
import {readRecord} from '../office/readRecord';
import {applyOnce, receiptFor} from '../writes/applyOnce';
import {photos} from './collection';

const JPEG_START = Buffer.from('ffd8ff', 'hex');
const JPEG_END = Buffer.from('ffd9', 'hex');

/** Cameras may add data of their own after the end marker. */
function isJpeg(file: unknown): file is Buffer {
  return (
    Buffer.isBuffer(file) &&
    JPEG_START.equals(file.subarray(0, JPEG_START.length)) &&
    file.includes(JPEG_END)
  );
}

export async function storePhoto(
  context: Context,
  actor: Actor,
  orderId: string,
  {client_id, photo}: {client_id: string; photo: unknown},
): Promise<DeliveryPhoto> {
  if (!isJpeg(photo)) {
    throw badInput('photo', 'must be a whole JPEG file.');
  }
  const receipt = receiptFor(actor, client_id, [
    'photo',
    orderId,
    hash('sha256', photo),
  ]);
  const {outcome} = await applyOnce(context, actor, receipt, async write => {
    // A photo travels apart from its result, so it may come after the order has closed.
    const order = await lockDelivery(write, orderId);
    if (isInWarehouse(order.status)) {
      throw conflict(NOT_DISPATCHED);
    }
    const id = randomUUID();
    await write.db
      .insertInto('photos')
      .values({
        company_id: actor.company_id,
        id,
        order_id: orderId,
        taken_by: actor.id,
        taken_at: write.at,
        jpeg: photo,
      })
      .execute();
    await recordChanges(write, [{collection: 'photos', id, action: 'created'}]);
    return id;
  });
  return readRecord(context.db, actor, photos, outcome);
}
