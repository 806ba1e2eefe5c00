import {existsSync} from 'node:fs';
import {extname, join} from 'node:path';
import fastifyStatic from '@fastify/static';
import {ApiError} from '../errors';
import {PAGE_HEADERS} from './headers';
import type {App} from './types';

const PAGES = ['app', 'desk'];
/** The build puts a hash of its content into the name of every file in here. */
const HASHED_FOLDER = 'assets/';

/** Serves each built page from `<directory>/<page>` at `/<page>/`. */
export async function servePages(app: App, directory: string): Promise<void> {
  await app.register(fastifyStatic, {
    serve: false,
    preCompressed: true,
    cacheControl: false,
  });
  const options = {
    config: {access: 'public'},
    schema: {hide: true},
    exposeHeadRoute: true,
  } as const;

  app.get('/', options, (_request, reply) => reply.redirect('/app/'));

  for (const page of PAGES) {
    const root = join(directory, page);
    app.get(`/${page}`, options, (_request, reply) =>
      reply.redirect(`/${page}/`),
    );
    app.get<{Params: {'*': string}}>(
      `/${page}/*`,
      options,
      (request, reply) => {
        if (!existsSync(root)) {
          throw new ApiError(404, {
            code: 'not_built',
            message: 'This page has not been built. Run: npm run build',
          });
        }
        // A path that names no file is one of the page's own screens.
        const path = request.params['*'];
        const file = extname(path) ? path : 'index.html';
        return reply
          .headers({
            ...PAGE_HEADERS,
            vary: 'accept-encoding',
            'cache-control': file.startsWith(HASHED_FOLDER)
              ? 'public, max-age=31536000, immutable'
              : 'no-cache',
          })
          .sendFile(file, root);
      },
    );
  }
}
