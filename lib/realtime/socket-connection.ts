import { refreshSession } from '@/lib/api/client';
import type { RealtimeEvent, SocketCommand, SocketReply } from '@/lib/api/generated/api.schemas';
import type { Services } from '@/lib/device/services';
import { getTokens } from '@/lib/session/session-store';

export type SocketMessage = RealtimeEvent | SocketReply;

const NOT_AUTHENTICATED_CLOSE_CODE = 4401;
const HEARTBEAT_INTERVAL_MS = 20_000;
const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

/** One socket that reconnects with backoff and rejoins its rooms. */
export class SocketConnection {
  private socket: WebSocket | null = null;
  private isReady = false;
  private isAwaitingMessage = false;
  private failureCount = 0;
  private heartbeatTimer?: ReturnType<typeof setInterval>;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private readonly roomReferenceCounts = new Map<string, number>();
  private readonly listeners = new Set<(message: SocketMessage) => void>();

  constructor(private readonly services: Pick<Services, 'apiBaseUrl' | 'createSocket'>) {}

  connect(): void {
    this.disconnect();
    const tokens = getTokens();
    if (!tokens) return;
    const url = `${this.services.apiBaseUrl.replace(/^http/, 'ws')}/ws`;
    this.socket = this.services.createSocket(url, ['bearer', tokens.access_token]);
    this.socket.onmessage = ({ data }) =>
      this.handleMessage(JSON.parse(data as string) as SocketMessage);
    this.socket.onclose = ({ code }) => {
      // If the refresh fails, the next attempt is closed with the same code and repeats it.
      if (code === NOT_AUTHENTICATED_CLOSE_CODE) refreshSession(tokens).catch(() => undefined);
      this.scheduleReconnect();
    };
    this.isAwaitingMessage = true;
    this.heartbeatTimer = setInterval(() => this.checkHeartbeat(), HEARTBEAT_INTERVAL_MS);
  }

  disconnect(): void {
    clearInterval(this.heartbeatTimer);
    clearTimeout(this.retryTimer);
    this.isReady = false;
    const { socket } = this;
    if (!socket) return;
    // A replaced socket must not call back.
    socket.onmessage = null;
    socket.onclose = null;
    // Android ignores close() during the handshake, and would leave the socket open.
    socket.onopen = () => socket.close();
    socket.close();
    this.socket = null;
  }

  /** Returns the function that leaves the room, once no other caller holds it. */
  joinRoom(shootId: string): () => void {
    const counts = this.roomReferenceCounts;
    if (!counts.has(shootId)) this.sendCommand({ action: 'join', shoot_id: shootId });
    counts.set(shootId, (counts.get(shootId) ?? 0) + 1);
    return () => {
      counts.set(shootId, (counts.get(shootId) ?? 1) - 1);
      if (counts.get(shootId) !== 0) return;
      counts.delete(shootId);
      this.sendCommand({ action: 'leave', shoot_id: shootId });
    };
  }

  subscribe(listener: (message: SocketMessage) => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  private handleMessage(message: SocketMessage): void {
    this.isAwaitingMessage = false;
    if (message.type === 'ready') {
      this.isReady = true;
      this.failureCount = 0;
      this.roomReferenceCounts.forEach((_, shootId) =>
        this.sendCommand({ action: 'join', shoot_id: shootId }),
      );
    }
    this.listeners.forEach((listener) => listener(message));
  }

  /** A socket that lost its network emits no close event, so silence counts as a failure. */
  private checkHeartbeat(): void {
    if (this.isAwaitingMessage) return this.scheduleReconnect();
    this.isAwaitingMessage = true;
    this.sendCommand({ action: 'ping' });
  }

  private scheduleReconnect(): void {
    this.disconnect();
    const maxDelay = Math.min(FIRST_RETRY_DELAY_MS * 2 ** this.failureCount, MAX_RETRY_DELAY_MS);
    this.failureCount += 1;
    // Jitter spreads the reconnections that follow a server restart.
    this.retryTimer = setTimeout(() => this.connect(), maxDelay * (0.5 + Math.random() / 2));
  }

  private sendCommand(command: SocketCommand): void {
    if (this.isReady) this.socket?.send(JSON.stringify(command));
  }
}
