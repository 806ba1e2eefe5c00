import {randomUUID} from 'node:crypto';

/** A JPEG's two markers, around as many bytes as it takes to reach `size`. */
export function jpegBytes(size = 64) {
  const bytes = Buffer.alloc(size, 'a1', 'hex');
  bytes.write('ffd8ff', 'hex');
  bytes.write('ffd9', size - 2, 'hex');
  return bytes;
}

export function photoForm(bytes = jpegBytes(), clientId = randomUUID()) {
  const form = new FormData();
  form.set('client_id', clientId);
  form.set('photo', new Blob([bytes], {type: 'image/jpeg'}), 'photo.jpg');
  return form;
}

/** The body of a Finish. A line without a result counts as delivered. */
export function deliveryBody(order, results = []) {
  return {
    client_id: randomUUID(),
    finished_at: new Date().toISOString(),
    lines: order.lines.map(({id}, at) => ({
      id,
      delivery_result: results[at] ?? 'delivered',
    })),
  };
}

export function finish(user, order, results = [], fields = {}) {
  return user.post(`/orders/${order.id}/delivery`, {
    ...deliveryBody(order, results),
    ...fields,
  });
}

/** Counts a product, or one of its variants, from the level that it shows. */
export function count(user, product, counted, variant = undefined) {
  return user.write('/counts', {
    product_id: product.id,
    variant_id: variant?.id,
    counted,
    previous: (variant ?? product).stock,
  });
}

/** A product in M / Red and L / Red, with 10 of each. */
export function addApron(company, fields = {}) {
  return company.addProduct({
    name: 'Apron',
    variants: ['M', 'L'].map(size => ({
      id: randomUUID(),
      attributes: {size, color: 'Red'},
      barcode: `APR-${size}`,
      opening_stock: 10,
    })),
    ...fields,
  });
}

/** A line is for 10 units unless it says otherwise. */
export function addPurchase(company, lines, fields = {}) {
  return company.save('purchase-orders', {
    supplier: 'Mühle Nord',
    expected_date: '2026-06-10',
    lines: lines.map(line => ({id: randomUUID(), ordered: 10, ...line})),
    ...fields,
  });
}

/** Returns a function that gives the office's changes since now, as "collection action". */
export async function watchFeed(user) {
  const {next} = await user.read('/office/changes?cursor=latest');
  return async () => {
    const {items} = await user.read(`/office/changes?cursor=${next}`);
    return items.map(({collection, action}) => `${collection} ${action}`);
  };
}
