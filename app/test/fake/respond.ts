import {can} from '@wfs/domain';
import {URL} from 'node:url';
import {forbidden, refuse, Refused} from './refuse';
import {ROUTES} from './routes';
import {identify} from './routes/auth';

/** Takes apart what was given to `fetch`. `route` is the key in `ROUTES`. */
export function readRequest(url, {method = 'GET', headers = {}, body}) {
  const {pathname, searchParams} = new URL(url);
  for (const route of Object.keys(ROUTES)) {
    const match = new RegExp(
      `^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`,
    ).exec(`${method} ${pathname}`);
    if (match) {
      return {
        route,
        params: {...match.groups},
        query: Object.fromEntries(searchParams),
        body: body && JSON.parse(body),
        token: headers.Authorization?.replace('Bearer ', ''),
      };
    }
  }
  throw new Error(`The fake has no route for ${method} ${pathname}`);
}

export function respond(world, request) {
  const {needs, answer} = ROUTES[request.route];
  try {
    const user = needs && identify(world, request.token);
    if (needs?.length > 0 && !can(user, ...needs)) {
      refuse(403, forbidden(needs[0]));
    }
    return {status: 200, body: answer({...request, world, user})};
  } catch (thrown) {
    if (thrown instanceof Refused) {
      return thrown;
    }
    throw thrown;
  }
}
