import {once} from 'node:events';
import type {MultipartFile} from '@fastify/multipart';
import {LIMITS} from '@wfs/domain';
import {Id} from '@wfs/domain/schemas';
import type {FastifyRequest} from 'fastify';
import {Type} from 'typebox';
import {ApiError, badInput} from '../errors';

export const PhotoForm = Type.Object({
  client_id: Id,
  photo: Type.Unknown({description: 'A JPEG file.'}),
});

export const FORM_OPTIONS = {
  limits: {
    fileSize: LIMITS.largeBodyBytes,
    files: 1,
    fieldSize: LIMITS.text,
    fields: 10,
  },
  throwFileSizeLimit: false,
};

/** Refuses at the limit, where the plugin would wait for the end of the upload. */
async function readFile(part: MultipartFile): Promise<unknown> {
  const content = await Promise.race([
    part.toBuffer(),
    once(part.file, 'limit'),
  ]);
  if (part.file.truncated) {
    throw new ApiError(413, {
      code: 'too_large',
      message: `The photo is larger than ${LIMITS.largeBodyBytes / 2 ** 20} MB.`,
    });
  }
  return content;
}

/** Reads the multipart form into `request.body`, where it is validated like any other. */
export async function readPhotoForm(request: FastifyRequest): Promise<void> {
  const fields = new Map<string, unknown>();
  try {
    for await (const part of request.parts()) {
      fields.set(
        part.fieldname,
        part.type === 'file' ? await readFile(part) : part.value,
      );
    }
  } catch (error) {
    throw error instanceof ApiError
      ? error
      : badInput(
          'body',
          'must be a multipart form with a client_id and one photo.',
        );
  }
  request.body = Object.fromEntries(fields);
}
