import {withDatabase} from '../db/open';
import {readSettings} from '../settings';
import {runServer} from './run';

export function serve(): Promise<void> {
  const settings = readSettings();
  return withDatabase(settings.database, async database => {
    const company = await database.db
      .selectFrom('companies')
      .select('id')
      .executeTakeFirst();
    await runServer(settings, {database}, (url, app) => {
      app.log.info({app: `${url}/app/`, desk: `${url}/desk/`}, 'ready');
      if (!company) {
        app.log.warn(
          'There is no company yet. Create one with the init command.',
        );
      }
    });
  });
}
