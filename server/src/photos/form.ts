import {LIMITS} from '@wfs/domain';
import {Id} from '@wfs/domain/schemas';
import type {FastifyError, FastifyRequest} from 'fastify';
import {Type} from 'typebox';
import {ApiError, badInput} from '../errors';

export const PhotoForm = Type.Object({
  client_id: Id,
  photo: Type.Unknown({description: 'A JPEG file.'}),
});

const FORM_LIMITS = {
  fileSize: LIMITS.largeBodyBytes,
  files: 1,
  fieldSize: LIMITS.text,
  fields: 10,
};

/** Reads the multipart form into `request.body`, where it is validated like any other. */
export async function readPhotoForm(request: FastifyRequest): Promise<void> {
  const fields = new Map<string, unknown>();
  try {
    for await (const part of request.parts({limits: FORM_LIMITS})) {
      fields.set(
        part.fieldname,
        part.type === 'file' ? await part.toBuffer() : part.value,
      );
    }
  } catch (error) {
    throw (error as FastifyError).code === 'FST_REQ_FILE_TOO_LARGE'
      ? new ApiError(413, {
          code: 'too_large',
          message: `The photo is larger than ${LIMITS.largeBodyBytes / 2 ** 20} MB.`,
        })
      : badInput(
          'body',
          'must be a multipart form with a client_id and one photo.',
        );
  }
  request.body = Object.fromEntries(fields);
}
