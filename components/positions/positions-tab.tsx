import type { ShootDetail } from '@/lib/api/generated/api.schemas';

// TODO: not implemented.
export function PositionsTab(_props: { shoot: ShootDetail }) {
  return null;
}
