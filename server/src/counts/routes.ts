import {CountBody, CountConflict, CountEntry} from '@wfs/domain/schemas';
import type {App} from '../http/types';
import {saveCount} from './save';

export function countRoutes(app: App): void {
  app.post(
    '/counts',
    {
      config: {access: {anyOf: ['count', 'office']}},
      schema: {
        summary: 'Set a stock level to what was counted',
        body: CountBody,
        response: {200: CountEntry, 409: CountConflict},
      },
    },
    ({actor, body}) => saveCount(app, actor, body),
  );
}
