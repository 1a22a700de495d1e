import type { ShootDetail } from '@/lib/api/generated/api.schemas';
import { canManageShoot, isShootActive } from '@/lib/shoots/permissions';

export function canManagePositions(shoot: ShootDetail): boolean {
  return canManageShoot(shoot) && isShootActive(shoot);
}
