import type { QueryClient, QueryKey } from '@tanstack/react-query';

import { invalidateKeys } from '@/lib/query/query-client';
import { buildShootKey, queryKeys, type ShootResource } from '@/lib/query/query-keys';
import type { SocketMessage } from '@/lib/realtime/socket-connection';

const { listings, myApplications, myCalls, myShoots, notifications, ownProfile } = queryKeys;

/** What each message makes stale: a key root, or a resource of the message's shoot. */
const STALE_DATA: Record<SocketMessage['type'], (QueryKey | ShootResource | 'all')[]> = {
  ready: [listings, myApplications, myCalls, myShoots, notifications, ownProfile],
  'room.joined': ['all', myCalls],
  'room.refused': [myShoots, myCalls],
  'shoot.updated': ['detail', 'positions', 'calls', 'invite', myShoots, myCalls, ownProfile],
  'crew.changed': ['detail', 'crew', 'schedule', 'calls', 'invite', myShoots],
  'schedule.changed': ['schedule', 'calls', 'documents', myCalls],
  'calls.changed': ['calls', myCalls],
  'document.added': ['documents'],
  'document.deleted': ['documents'],
  'positions.changed': ['positions'],
  'applications.changed': ['positions', 'applicants', myApplications, listings],
  'membership.started': ['all', myShoots, myCalls, myApplications],
  'membership.ended': [myShoots, myCalls, myApplications],
  'notification.new': [notifications, listings],
  'push.received': [],
  'session.ended': [],
  pong: [],
};

export function applySocketMessage(
  queryClient: QueryClient,
  { type, shoot_id: shootId }: SocketMessage,
): void {
  if (shootId && (type === 'membership.ended' || type === 'room.refused')) {
    // A reset drops the cached data; an invalidation would keep it readable offline.
    void queryClient.resetQueries({ queryKey: buildShootKey(shootId) });
  }
  const keys = STALE_DATA[type].flatMap((target) => {
    if (typeof target !== 'string') return [target];
    return shootId ? [buildShootKey(shootId, target === 'all' ? undefined : target)] : [];
  });
  // A burst of messages shares the running fetch and one more, instead of restarting it each time.
  void invalidateKeys(queryClient, keys, { cancelRefetch: false });
}
