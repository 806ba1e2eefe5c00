import {DeviceBody, DeviceToken} from '@wfs/domain/schemas';
import {sql} from 'kysely';
import type {App} from '../http/types';

export function deviceRoutes(app: App): void {
  app.post(
    '/devices',
    {
      config: {access: 'signed-in'},
      schema: {
        summary: "Register this device's push token",
        body: DeviceBody,
        response: {200: DeviceToken},
      },
    },
    async ({actor, body}) => {
      const device = {
        ...body,
        user_id: actor.id,
        updated_at: app.now().toISOString(),
      };
      // A shared phone's token moves to whoever signed in last.
      await app.db
        .insertInto('device_tokens')
        .values({...device, company_id: actor.company_id})
        .onConflict(known =>
          known
            .expression(sql`company_id, hashtextextended(token, 0)`)
            .doUpdateSet(device),
        )
        .execute();
      return device;
    },
  );
}
