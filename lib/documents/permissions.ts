import type { ShootDetail, ShootDocument } from '@/lib/api/generated/api.schemas';
import { canManageShoot } from '@/lib/shoots/permissions';

export function canDeleteDocument(
  shoot: ShootDetail,
  { uploader_id }: ShootDocument,
  userId: string,
): boolean {
  return canManageShoot(shoot) || (uploader_id === userId && shoot.status !== 'archived');
}
