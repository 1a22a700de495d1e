import type { RevisionStatus, ShootDocument } from '@/lib/api/generated/api.schemas';

/** Null for any document but a dated call sheet. */
export function getCallSheetStatus({
  revision_status,
  is_outdated,
}: ShootDocument): RevisionStatus | 'outdated' | null {
  return revision_status === 'current' && is_outdated ? 'outdated' : revision_status;
}
