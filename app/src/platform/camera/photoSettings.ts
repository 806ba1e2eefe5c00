import type {UploadReply} from '../../types/photos';

export const longestSide = 1600;
export const jpegQuality = 80;

/** Long enough for half a megabyte on a weak mobile signal. */
export const uploadTimeoutMs = 120_000;

export const photoGone: UploadReply = {
  status: 410,
  body: JSON.stringify({
    code: 'photo_gone',
    message: 'The photo is no longer on this device',
  }),
};
