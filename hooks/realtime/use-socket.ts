import { createContext, use, useEffect, useEffectEvent } from 'react';

import type { SocketConnection, SocketMessage } from '@/lib/realtime/socket-connection';

export const SocketContext = createContext<SocketConnection | null>(null);

/** Keeps the cached data of a shoot live while the caller is mounted. Members only. */
export function useShootRoom(shootId: string): void {
  const connection = use(SocketContext);
  useEffect(() => connection?.joinRoom(shootId), [connection, shootId]);
}

export function useSocketMessages(listener: (message: SocketMessage) => void): void {
  const connection = use(SocketContext);
  const handleMessage = useEffectEvent(listener);
  useEffect(() => connection?.subscribe((message) => handleMessage(message)), [connection]);
}
