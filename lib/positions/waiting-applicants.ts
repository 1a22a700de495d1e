import type { ShootPosition } from '@/lib/api/generated/api.schemas';

/** Applications stay pending on a filled or closed position, where they need no decision. */
export function hasWaitingApplicants(position: ShootPosition): boolean {
  return position.status === 'open' && position.pending_application_count > 0;
}
