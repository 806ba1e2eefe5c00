import type {WebSocket} from '@fastify/websocket';

export const CLOSE = {
  goingAway: 1001,
  misbehaved: 1008,
  tryLater: 1013,
} as const;

export const SOCKET_LIMITS = {
  signInMs: 10_000,
  heartbeatMs: 30_000,
  messageBytes: 64 * 1024,
  messagesPerSecond: 100,
  unreadBytes: 1024 * 1024,
} as const;

const CLOSE_GRACE_MS = 1_000;

/** A socket that drops itself when its peer floods, talks nonsense or stops reading. */
export class Connection {
  private answered = true;
  private windowStart = 0;
  private received = 0;

  constructor(private readonly socket: WebSocket) {
    socket.on('ping', () => this.admit());
    socket.on('pong', () => {
      this.answered = this.admit();
    });
  }

  get isOpen(): boolean {
    return this.socket.readyState === this.socket.OPEN;
  }

  onMessage(handle: (message: Record<string, unknown>) => void): void {
    this.socket.on('message', data => {
      const message = this.admit() && parseObject(String(data));
      if (message) {
        handle(message);
      } else {
        this.close(CLOSE.misbehaved);
      }
    });
  }

  onClose(handle: () => void): void {
    this.socket.once('close', handle);
  }

  send(json: string | Buffer): void {
    if (this.socket.bufferedAmount > SOCKET_LIMITS.unreadBytes) {
      this.socket.terminate();
    } else if (this.isOpen) {
      this.socket.send(json, {binary: false});
    }
  }

  /** Drops a peer that has not answered the previous heartbeat. */
  heartbeat(): void {
    if (this.answered) {
      this.answered = false;
      this.socket.ping();
    } else {
      this.socket.terminate();
    }
  }

  close(code: number, reason?: string): void {
    if (this.isOpen) {
      this.socket.close(code, reason);
      setTimeout(() => this.socket.terminate(), CLOSE_GRACE_MS).unref();
    }
  }

  private admit(): boolean {
    const now = performance.now();
    if (now - this.windowStart > 1_000) {
      this.windowStart = now;
      this.received = 0;
    }
    if (++this.received > SOCKET_LIMITS.messagesPerSecond) {
      this.socket.terminate();
    }
    return this.isOpen;
  }
}

function parseObject(text: string): Record<string, unknown> | null {
  try {
    const value: unknown = JSON.parse(text);
    return typeof value === 'object'
      ? (value as Record<string, unknown>)
      : null;
  } catch {
    return null;
  }
}
