import cors from '@fastify/cors';
import type {App} from './types';

// No upgrade-insecure-requests: it would break plain HTTP on a local network.
const CONTENT_POLICY = [
  "default-src 'self'",
  // react-native-web and MUI write their styles at run time.
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' blob: data:",
  "font-src 'self' data:",
  // The app's "Server" link may point at another of these servers.
  "connect-src 'self' blob: data: https: wss:",
  "object-src 'none'",
  "base-uri 'self'",
  "form-action 'self'",
  "frame-ancestors 'none'",
].join(';');

const API_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none';frame-ancestors 'none'",
  // Browsers heed this one only over HTTPS.
  'strict-transport-security': 'max-age=31536000',
  'x-content-type-options': 'nosniff',
};

/** What a web page gets on top of the API's headers. */
export const PAGE_HEADERS = {
  'content-security-policy': CONTENT_POLICY,
  'referrer-policy': 'no-referrer',
  'x-frame-options': 'DENY',
};

export async function setSecurityHeaders(app: App): Promise<void> {
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers(API_HEADERS);
    done();
  });
  // Any origin is safe: there are no cookies, so a page can use only a token it already holds.
  await app.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH'],
    maxAge: 7_200,
  });
}
