import type { QueryKey } from '@tanstack/react-query';

/** Key roots. A query appends its parameters, and invalidating a root covers all of them. */
export const queryKeys = {
  catalog: ['catalog'],
  invites: ['invites'],
  listings: ['listings'],
  myApplications: ['my-applications'],
  myCalls: ['my-calls'],
  myShoots: ['my-shoots'],
  network: ['network'],
  notifications: ['notifications'],
  ownProfile: ['own-profile'],
  profiles: ['profiles'],
  settings: ['settings'],
  shoot: ['shoot'],
} as const;

export type ShootResource =
  'applicants' | 'calls' | 'crew' | 'detail' | 'documents' | 'invite' | 'positions' | 'schedule';

/** Without `resource`, the key covers everything cached for the shoot. */
export function buildShootKey(shootId: string, resource?: ShootResource): QueryKey {
  return resource ? [...queryKeys.shoot, shootId, resource] : [...queryKeys.shoot, shootId];
}
