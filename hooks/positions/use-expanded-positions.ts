import { useState } from 'react';

import type { ShootPosition } from '@/lib/api/generated/api.schemas';
import { hasWaitingApplicants } from '@/lib/positions/waiting-applicants';

/** The first position with waiting applicants starts expanded, and stays so once it fills. */
export function useExpandedPositions(positions: ShootPosition[] | undefined): {
  expandedIds: string[];
  togglePosition: (positionId: string) => void;
} {
  const [storedIds, setStoredIds] = useState<string[]>();
  const initialPosition = positions?.find(hasWaitingApplicants);
  if (!storedIds && initialPosition) setStoredIds([initialPosition.id]);
  const expandedIds = storedIds ?? [];

  return {
    expandedIds,
    togglePosition: (positionId) =>
      setStoredIds(
        expandedIds.includes(positionId)
          ? expandedIds.filter((id) => id !== positionId)
          : [...expandedIds, positionId],
      ),
  };
}
