import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {palette} from '../constants/theme';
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

/** Data URLs in IndexedDB, by id. */
const photos = createAsyncStorage('photos');

async function shrink(file: Blob): Promise<string> {
  const image = await createImageBitmap(file);
  const scale = Math.min(1, longestSide / Math.max(image.width, image.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.max(1, Math.round(image.width * scale));
  canvas.height = Math.max(1, Math.round(image.height * scale));

  const context = canvas.getContext('2d')!;
  // JPEG would turn transparency black.
  context.fillStyle = palette.surface;
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  image.close();
  return canvas.toDataURL('image/jpeg', jpegQuality / 100);
}

function toJpeg(dataUrl: string): Blob {
  const binary = atob(dataUrl.slice(dataUrl.indexOf(',') + 1));
  const bytes = Uint8Array.from(binary, char => char.charCodeAt(0));
  return new Blob([bytes], {type: 'image/jpeg'});
}

export const photoFiles: PhotoFiles = {
  async keep(id: string, source: PhotoSource): Promise<void> {
    await photos.setItem(id, await shrink(source as Blob));
  },

  previewUri: photos.getItem,

  async upload(id: string, {url, token}: UploadTarget): Promise<UploadReply> {
    const photo = await photos.getItem(id);
    if (!photo) {
      return photoGone;
    }
    const body = new FormData();
    body.append('client_id', id);
    body.append('photo', toJpeg(photo), 'photo.jpg');
    const reply = await fetch(url, {
      method: 'POST',
      headers: {Authorization: `Bearer ${token}`},
      body,
      signal: AbortSignal.timeout(uploadTimeoutMs),
    });
    return {status: reply.status, body: await reply.text()};
  },

  remove: photos.removeItem,
};
