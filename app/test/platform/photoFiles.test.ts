import {photoFiles} from '../../src/platform/photoFiles';
import {blobUtil, disk, imageResizer} from '../native/files';

const target = {url: 'https://wfs.example/orders/1/photos', token: 'secret'};

beforeEach(async () => {
  jest.useFakeTimers().clearAllMocks();
  disk.clear();
  disk.add('/cache/capture.jpg');
  await photoFiles.keep('a', '/cache/capture.jpg');
});

test('a photo is kept as a 1600 px JPEG, outside the cache, and nothing else is left', async () => {
  expect(imageResizer.createResizedImage.mock.lastCall.slice(0, 4)).toEqual([
    'file:///cache/capture.jpg',
    1600,
    1600,
    'JPEG',
  ]);
  expect([...disk]).toEqual(['/documents/photo-a.jpg']);
  expect(await photoFiles.previewUri('a')).toBe(
    'file:///documents/photo-a.jpg',
  );
});

test('an upload sends client_id before the photo, and resolves with a refusal too', async () => {
  blobUtil.fetch.mockResolvedValueOnce({
    info: () => ({status: 409}),
    text: () => '{"code":"conflict"}',
  });

  expect(await photoFiles.upload('a', target)).toEqual({
    status: 409,
    body: '{"code":"conflict"}',
  });
  expect(blobUtil.fetch.mock.lastCall).toMatchObject([
    'POST',
    target.url,
    {Authorization: 'Bearer secret'},
    [
      {name: 'client_id', data: 'a'},
      {name: 'photo', data: blobUtil.wrap('/documents/photo-a.jpg')},
    ],
  ]);
});

test('a stalled upload is given up, and the photo stays', async () => {
  let cancel;
  const stalled = new Promise((_, reject) => {
    cancel = () => reject(new Error('canceled'));
  });
  blobUtil.fetch.mockReturnValueOnce(Object.assign(stalled, {cancel}));

  const outcome = photoFiles.upload('a', target).catch(error => error.message);
  await jest.advanceTimersByTimeAsync(120_000);

  expect(await outcome).toBe('canceled');
  expect(await photoFiles.previewUri('a')).not.toBeNull();
});

test('a removed photo has no preview, is not sent, and can be removed again', async () => {
  await photoFiles.remove('a');
  await photoFiles.remove('a');

  expect(await photoFiles.previewUri('a')).toBeNull();
  expect(await photoFiles.upload('a', target)).toMatchObject({status: 410});
  expect(blobUtil.fetch).not.toHaveBeenCalled();
});
