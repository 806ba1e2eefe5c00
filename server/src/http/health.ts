import {Type} from 'typebox';
import {prepared} from '../db/prepared';
import {VERSION} from '../package';
import type {App} from './types';

const Health = Type.Object({status: Type.String(), version: Type.String()});
const ping = prepared('select 1');

export function healthRoute(app: App): void {
  app.get(
    '/health',
    {
      config: {access: 'public'},
      exposeHeadRoute: true,
      schema: {
        summary: 'Whether the database answers',
        response: {200: Health},
      },
    },
    async () => {
      await ping(app.db, []);
      return {status: 'ok', version: VERSION};
    },
  );
}
