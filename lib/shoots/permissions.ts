import type { ShootDetail } from '@/lib/api/generated/api.schemas';

// These decide which actions a screen shows. The server enforces the same rules.
type ShootAccess = Pick<ShootDetail, 'status' | 'viewer_role'>;

/** Whether the shoot still takes positions, applications and new members. */
export function isShootActive({ status }: Pick<ShootDetail, 'status'>): boolean {
  return status === 'draft' || status === 'published';
}

/** The shoot itself, and its members' roles. */
export function canManageShoot(shoot: ShootAccess): boolean {
  return shoot.viewer_role === 'owner' && shoot.status !== 'archived';
}

/** Positions, applicants and invites. */
export function canRecruitCrew(shoot: ShootAccess): boolean {
  return canManageShoot(shoot) && isShootActive(shoot);
}

/** The schedule, calls and documents. */
export function canEditShootContent(shoot: ShootAccess): boolean {
  return ['owner', 'editor'].includes(shoot.viewer_role) && shoot.status !== 'archived';
}
