import type { ShootDetail } from '@/lib/api/generated/api.schemas';

// TODO: not implemented.
export function CallOverview(_props: { shoot: ShootDetail }) {
  return null;
}
