import {hash} from 'node:crypto';
import {inTransaction, type Actor, type Context, type Write} from '../context';
import {holdLock} from '../db/locks';
import {prepared} from '../db/prepared';
import {conflict} from '../errors';

/** Identifies one write from a phone, however often it is sent. */
export interface Receipt {
  clientId: string;
  fingerprint: string;
  lockName: string;
}

/** `request` is whatever makes the write what it is: its kind, its target and its values. */
export function receiptFor(
  actor: Actor,
  clientId: string,
  request: readonly unknown[],
): Receipt {
  return {
    clientId,
    fingerprint: hash('sha256', JSON.stringify(request, sortKeys), 'base64url'),
    lockName: `write ${actor.id} ${clientId}`,
  };
}

function sortKeys(_key: string, value: unknown): unknown {
  return value && typeof value === 'object' && !Array.isArray(value)
    ? Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1))
    : value;
}

const findOutcome = prepared<{fingerprint: string; outcome: unknown}>(`
  select fingerprint, outcome from applied_writes
  where company_id = $1 and user_id = $2 and client_id = $3`);

const storeOutcome = prepared(`
  insert into applied_writes (company_id, user_id, client_id, fingerprint, outcome, at)
  values ($1, $2, $3, $4, $5, $6)`);

/**
 * Runs `apply` and stores what it returns, as JSON, in the same transaction. A
 * repeat gets that outcome back. So return a refusal to make it final; an error
 * that is thrown stores nothing.
 */
export function applyOnce<Outcome>(
  context: Context,
  actor: Actor,
  receipt: Receipt,
  apply: (write: Write) => Promise<Outcome>,
): Promise<{outcome: Outcome; repeated: boolean}> {
  const key = [actor.company_id, actor.id, receipt.clientId];
  return inTransaction(context, actor, async write => {
    await holdLock(write.db, receipt.lockName);
    const [first] = await findOutcome(write.db, key);
    if (first?.fingerprint === receipt.fingerprint) {
      return {outcome: first.outcome as Outcome, repeated: true};
    }
    if (first) {
      throw conflict({
        code: 'client_id_reused',
        message: 'This client_id was already used for a different request.',
      });
    }
    const outcome = await apply(write);
    const json = JSON.stringify(outcome ?? null);
    await storeOutcome(write.db, [...key, receipt.fingerprint, json, write.at]);
    return {outcome, repeated: false};
  });
}
