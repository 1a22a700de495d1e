import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useServices } from '@/lib/device/services';
import { applySocketMessage } from '@/lib/realtime/cache-invalidation';
import { SocketConnection } from '@/lib/realtime/socket-connection';

/** Keeps a socket open while the app is online and in the foreground. */
export function useSocketLifecycle(): SocketConnection {
  const services = useServices();
  const queryClient = useQueryClient();
  const [connection] = useState(() => new SocketConnection(services));

  useEffect(() => {
    function updateConnection(): void {
      if (onlineManager.isOnline() && focusManager.isFocused()) connection.connect();
      // In the background the socket stays open until the system suspends it, to deliver pushes.
      else if (!onlineManager.isOnline()) connection.disconnect();
    }
    const unsubscribers = [
      connection.subscribe((message) => applySocketMessage(queryClient, message)),
      focusManager.subscribe(updateConnection),
      onlineManager.subscribe(updateConnection),
    ];
    updateConnection();
    return () => {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      connection.disconnect();
    };
  }, [connection, queryClient]);

  return connection;
}
