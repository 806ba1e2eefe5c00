import {isUtf8} from 'node:buffer';
import {badInput} from '../errors';
import type {App} from './types';

/**
 * Reads a body as JSON whatever its label, since HTTP libraries differ in their
 * defaults. There are no cookies, so a form on another site gains nothing by that.
 */
export function readBodiesAsJson(app: App): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<Buffer>(
    // Fastify remembers its choice of parser only for a type that is named.
    ['application/json', '*'],
    {parseAs: 'buffer'},
    (request, body, done) => {
      if (body.length === 0) {
        done(null, undefined);
      } else if (!isUtf8(body)) {
        done(badInput('body', 'must be encoded as UTF-8.'));
      } else {
        parse(request, body.toString(), (error, value) =>
          done(error && badInput('body', 'is not valid JSON.'), value),
        );
      }
    },
  );
}
