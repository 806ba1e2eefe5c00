import multipart from '@fastify/multipart';
import {DeliveryPhoto, IdParams, Page, PageQuery} from '@wfs/domain/schemas';
import {Type} from 'typebox';
import type {Access, App} from '../http/types';
import {FORM_OPTIONS, PhotoForm, readPhotoForm} from './form';
import {listOrderPhotos, readJpeg} from './read';
import {storePhoto} from './upload';

const SEES_PHOTOS: Access = {anyOf: ['orders', 'delivery', 'office']};

const Jpeg = Type.Unsafe<Buffer>({type: 'string', format: 'binary'});

export async function photoRoutes(app: App): Promise<void> {
  await app.register(multipart, FORM_OPTIONS);

  app.post(
    '/orders/:id/photos',
    {
      config: {access: {anyOf: ['delivery', 'office']}},
      preValidation: readPhotoForm,
      schema: {
        summary: 'Add a delivery photo',
        consumes: ['multipart/form-data'],
        params: IdParams,
        body: PhotoForm,
        response: {200: DeliveryPhoto},
      },
    },
    ({actor, params, body}) => storePhoto(app, actor, params.id, body),
  );

  app.get(
    '/orders/:id/photos',
    {
      config: {access: SEES_PHOTOS},
      schema: {
        summary: "List an order's photos, newest first",
        params: IdParams,
        querystring: PageQuery,
        response: {200: Page(DeliveryPhoto)},
      },
    },
    ({actor, params, query}) =>
      listOrderPhotos(app.db, actor, params.id, query),
  );

  app.get(
    '/photos/:id',
    {
      config: {access: SEES_PHOTOS},
      schema: {
        summary: 'Download a photo',
        produces: ['image/jpeg'],
        params: IdParams,
        response: {200: Jpeg},
      },
    },
    async ({actor, params}, reply) => {
      const jpeg = await readJpeg(app.db, actor, params.id);
      return reply.type('image/jpeg').send(jpeg);
    },
  );
}
