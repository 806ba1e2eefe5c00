import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {request} from 'node:http';
import {LIMITS} from '@wfs/domain';
import {beforeEach, expect, test} from 'vitest';
import {ok, onEachDatabase} from './support';
import {finish, jpegBytes, photoForm, watchFeed} from './support/field';

onEachDatabase('delivery photos', server => {
  let company, driver, order, path;
  beforeEach(async () => {
    company = await server.newCompany();
    driver = await company.addUser(['delivery'], {display_name: 'Dana'});
    order = await company.addDispatchedOrder({driver_id: driver.id});
    path = `/orders/${order.id}/photos`;
  });

  test('a photo sent several times is stored once, and the office sees it', async () => {
    const feed = await watchFeed(company.owner);
    const form = photoForm();
    const [photo, ...repeats] = await Promise.all(
      [1, 2, 3].map(() => ok(driver.post(path, form))),
    );

    expect(photo).toMatchObject({
      order_id: order.id,
      taken_by: driver.id,
      taken_by_name: 'Dana',
    });
    expect(repeats).toEqual([photo, photo]);
    expect(
      (await company.owner.read(`/office/photos?order_id=${order.id}`)).items,
    ).toEqual([photo]);
    expect(await feed()).toEqual(['photos created']);
  });

  test('one at the limit comes back byte for byte', async () => {
    const bytes = jpegBytes(LIMITS.largeBodyBytes);
    const photo = await ok(driver.post(path, photoForm(bytes)));
    const {headers, body} = await driver.get(photo.storage_path);
    expect(headers.get('content-type')).toBe('image/jpeg');
    expect(body.equals(bytes)).toBe(true);
  });

  test('one past the limit is refused before the upload ends', async () => {
    const upload = request(server.url + path, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${driver.token}`,
        'content-type': 'multipart/form-data; boundary=edge',
      },
    });
    upload.write(
      '--edge\r\ncontent-disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\n',
    );
    upload.write(jpegBytes(LIMITS.largeBodyBytes + 100));
    const [response] = await once(upload, 'response');
    upload.destroy();
    expect(response.statusCode).toBe(413);
  });

  test('it is shown only to those who may see the order', async () => {
    const photo = await ok(driver.post(path, photoForm()));
    for (const [permission, status] of [
      ['orders', 200],
      ['office', 200],
      ['delivery', 404],
    ]) {
      const user = await company.addUser([permission]);
      expect((await user.get(photo.storage_path)).status).toBe(status);
      expect((await user.get(path)).status).toBe(status);
    }
  });

  test('it may come after the result, but not before Dispatch or from another driver', async () => {
    await ok(finish(driver, order));
    await ok(driver.post(path, photoForm()));

    const early = await company.addOrder({driver_id: driver.id});
    expect(
      (await driver.post(`/orders/${early.id}/photos`, photoForm())).body.code,
    ).toBe('not_dispatched');
    const other = await company.addUser(['delivery']);
    expect((await other.post(path, photoForm())).status).toBe(404);
  });

  test('another picture under a used client_id is refused, not dropped', async () => {
    const clientId = randomUUID();
    await ok(driver.post(path, photoForm(jpegBytes(), clientId)));
    const other = photoForm(jpegBytes().fill(7, 10, 20), clientId);
    expect((await driver.post(path, other)).body.code).toBe('client_id_reused');
  });

  test('anything but one whole JPEG and a client_id gets a 400 that names the field', async () => {
    const twice = photoForm();
    twice.append('photo', twice.get('photo'));
    for (const [body, field] of [
      [photoForm(Buffer.from('<svg onload="run()"/>')), 'photo'],
      [photoForm(jpegBytes().subarray(0, 30)), 'photo'],
      [photoForm(Buffer.alloc(0)), 'photo'],
      [photoForm(jpegBytes(), 'first'), 'client_id'],
      [twice, 'body'],
      [{client_id: randomUUID(), photo: 'text'}, 'body'],
    ]) {
      expect(await driver.post(path, body)).toMatchObject({
        status: 400,
        body: {field},
      });
    }
    expect((await driver.read(path)).items).toEqual([]);
  });
});
