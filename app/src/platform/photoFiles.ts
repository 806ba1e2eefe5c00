import ImageResizer from '@bam.tech/react-native-image-resizer';
import BlobUtil from 'react-native-blob-util';
import type {
  PhotoFiles,
  PhotoSource,
  UploadReply,
  UploadTarget,
} from '../types/photos';
import {
  jpegQuality,
  longestSide,
  photoGone,
  uploadTimeoutMs,
} from './camera/photoSettings';

const {fs} = BlobUtil;

/** Not the cache folder, which the system empties when storage runs low. */
function pathOf(id: string): string {
  return `${fs.dirs.DocumentDir}/photo-${id}.jpg`;
}

export const photoFiles: PhotoFiles = {
  async keep(id: string, source: PhotoSource): Promise<void> {
    const original = source as string;
    const rotation = 0;
    const keepMetadata = false;
    const resized = await ImageResizer.createResizedImage(
      `file://${original}`,
      longestSide,
      longestSide,
      'JPEG',
      jpegQuality,
      rotation,
      null,
      keepMetadata,
      {onlyScaleDown: true},
    );
    await fs.mv(resized.path, pathOf(id));
    // The photo is safe by now, and the system clears a leftover in time.
    await fs.unlink(original).catch(() => {});
  },

  async previewUri(id: string): Promise<string | null> {
    return (await fs.exists(pathOf(id))) ? `file://${pathOf(id)}` : null;
  },

  async upload(id: string, {url, token}: UploadTarget): Promise<UploadReply> {
    // For a missing file, the library would send an empty photo.
    if (!(await fs.exists(pathOf(id)))) {
      return photoGone;
    }
    const request = BlobUtil.fetch(
      'POST',
      url,
      {Authorization: `Bearer ${token}`, 'Content-Type': 'multipart/form-data'},
      [
        {name: 'client_id', data: id},
        {
          name: 'photo',
          filename: 'photo.jpg',
          type: 'image/jpeg',
          data: BlobUtil.wrap(pathOf(id)),
        },
      ],
    );
    // On Android, the library's own timeout does not cover a stalled send.
    const timer = setTimeout(() => request.cancel(), uploadTimeoutMs);
    try {
      const reply = await request;
      return {status: reply.info().status, body: await reply.text()};
    } finally {
      clearTimeout(timer);
    }
  },

  async remove(id: string): Promise<void> {
    if (await fs.exists(pathOf(id))) {
      await fs.unlink(pathOf(id));
    }
  },
};
