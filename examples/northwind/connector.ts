import {
  LIMITS,
  type Credentials,
  type ErrorReply,
  type SignInReply,
} from '@wfs/domain';
import {readNorthwind} from './records';

/** Sends the tables in `folder` to the server, and counts the records by collection. */
export async function sendNorthwind(
  folder: string,
  url: string,
  account: Credentials,
): Promise<Record<string, number>> {
  const headers = new Headers({'content-type': 'application/json'});

  async function call<Reply>(
    method: string,
    path: string,
    body: object,
  ): Promise<Reply> {
    const response = await fetch(url.replace(/\/$/, '') + path, {
      method,
      headers,
      body: JSON.stringify(body),
    }).catch((cause: unknown) => {
      throw new Error(`Cannot reach ${url}`, {cause});
    });
    const reply: unknown = await response.json().catch(() => {
      throw new Error(
        `${url} answered ${response.status}, and not as the Office API does`,
      );
    });
    if (!response.ok) {
      throw new Error(`${method} ${path}: ${(reply as ErrorReply).message}`);
    }
    return reply as Reply;
  }

  const {token, company} = await call<SignInReply>(
    'POST',
    '/auth/login',
    account,
  );
  headers.set('authorization', `Bearer ${token}`);
  try {
    const sent: Record<string, number> = {};
    for (const [collection, records] of Object.entries(
      readNorthwind(folder, company.time_zone),
    )) {
      for (let at = 0; at < records.length; at += LIMITS.batchRecords) {
        const items = records.slice(at, at + LIMITS.batchRecords);
        await call('PUT', `/office/${collection}`, {items});
      }
      sent[collection] = records.length;
    }
    return sent;
  } finally {
    await call('POST', '/auth/logout', {});
  }
}
