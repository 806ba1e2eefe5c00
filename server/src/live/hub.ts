import {
  can,
  canSeeOrder,
  CLOSE_UNAUTHORIZED,
  type ServerMessage,
} from '@wfs/domain';
import type {FastifyBaseLogger} from 'fastify';
import type {Authenticator} from '../auth/authenticator';
import type {Actor} from '../context';
import {ApiError} from '../errors';
import {offer} from '../notifications/audience';
import {CLOSE, SOCKET_LIMITS, type Connection} from './connection';
import type {CompanyEvent} from './events';

/** A signed-in socket, as modules see it. */
export interface LiveClient {
  actor: Actor;
  send: (message: ServerMessage) => void;
}

interface Member extends LiveClient {
  token: string;
  connection: Connection;
}

type SignInHook = (client: LiveClient) => Promise<void>;
/** The message is as the client sent it: check its shape. */
type MessageHook = (
  client: LiveClient,
  message: Record<string, unknown>,
) => Promise<void>;

const HINT_DELAY_MS = 50;

/** This process's sockets, and who among them hears each event. */
export class Hub {
  private readonly companies = new Map<string, Set<Member>>();
  private readonly hintsDue = new Set<string>();
  private readonly signInHooks: SignInHook[] = [];
  private readonly messageHooks: MessageHook[] = [];
  private listening = false;

  constructor(
    private readonly authenticator: Authenticator,
    private readonly log: FastifyBaseLogger,
  ) {}

  onSignIn(hook: SignInHook): void {
    this.signInHooks.push(hook);
  }

  onMessage(hook: MessageHook): void {
    this.messageHooks.push(hook);
  }

  accept(connection: Connection): void {
    // Not 4401, which would sign out a phone that is merely slow.
    const deadline = setTimeout(
      () => connection.close(CLOSE.misbehaved),
      SOCKET_LIMITS.signInMs,
    );
    connection.onClose(() => clearTimeout(deadline));

    let member: Member | undefined;
    let turn = Promise.resolve();
    connection.onMessage(message => {
      clearTimeout(deadline);
      turn = turn
        .then(async () => {
          if (member) {
            await this.answer(member, message);
          } else if (connection.isOpen) {
            const {token} = message;
            member = await this.signIn(
              connection,
              typeof token === 'string' ? token : '',
            );
          }
        })
        .catch((error: unknown) => this.fail(connection, error));
    });
  }

  deliver(event: CompanyEvent): void {
    const companyId = event.company_id;
    switch (event.kind) {
      case 'order':
        this.broadcast(companyId, event.message, actor =>
          event.drivers.some(id => canSeeOrder(actor, {driver_id: id})),
        );
        return this.hintOffice(companyId);
      case 'changes':
        return this.hintOffice(companyId);
      case 'notification':
        return this.companies
          .get(companyId)
          ?.forEach(member => offer(member, event.notification));
      case 'account':
        for (const member of this.companies.get(companyId) ?? []) {
          if (member.actor.id === event.user_id) {
            this.recheck(member).then(() => member.send({type: 'profile'}));
          }
        }
    }
  }

  /** An open socket promises every event, so none stays open while events are being missed. */
  setListening(listening: boolean): void {
    this.listening = listening;
    for (const members of listening ? [] : this.companies.values()) {
      members.forEach(member => member.connection.close(CLOSE.tryLater));
    }
  }

  private async signIn(
    connection: Connection,
    token: string,
  ): Promise<Member | undefined> {
    const actor = await this.authenticator.identify(token);
    if (!this.listening || !connection.isOpen) {
      connection.close(CLOSE.tryLater);
      return undefined;
    }
    const member: Member = {
      actor,
      token,
      connection,
      send: message => connection.send(JSON.stringify(message)),
    };
    const members = this.companies.get(actor.company_id) ?? new Set();
    this.companies.set(actor.company_id, members.add(member));
    const heartbeat = setInterval(() => {
      connection.heartbeat();
      this.recheck(member);
    }, SOCKET_LIMITS.heartbeatMs);
    connection.onClose(() => {
      clearInterval(heartbeat);
      members.delete(member);
    });

    member.send({type: 'hello'});
    await Promise.all(this.signInHooks.map(hook => hook(member)));
    return member;
  }

  private async answer(
    member: Member,
    message: Record<string, unknown>,
  ): Promise<void> {
    if (message.type === 'ping') {
      member.send({type: 'pong'});
    } else {
      await Promise.all(this.messageHooks.map(hook => hook(member, message)));
    }
  }

  private async recheck(member: Member): Promise<void> {
    try {
      member.actor = await this.authenticator.identify(member.token);
    } catch (error) {
      this.fail(member.connection, error);
    }
  }

  private fail(connection: Connection, error: unknown): void {
    if (error instanceof ApiError && error.status === 401) {
      connection.close(CLOSE_UNAUTHORIZED, error.body.code);
    } else {
      this.log.error({err: error}, 'socket failed');
      connection.close(CLOSE.tryLater);
    }
  }

  private broadcast(
    companyId: string,
    message: ServerMessage,
    hears: (actor: Actor) => boolean,
  ): void {
    const json = Buffer.from(JSON.stringify(message));
    for (const member of this.companies.get(companyId) ?? []) {
      if (hears(member.actor)) {
        member.connection.send(json);
      }
    }
  }

  /** A burst of changes becomes one hint. */
  private hintOffice(companyId: string): void {
    if (!this.hintsDue.has(companyId)) {
      this.hintsDue.add(companyId);
      setTimeout(() => {
        this.hintsDue.delete(companyId);
        this.broadcast(companyId, {type: 'changes'}, actor =>
          can(actor, 'office'),
        );
      }, HINT_DELAY_MS).unref();
    }
  }
}
