import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useCreationId } from '@/hooks/forms/use-creation-id';
import { useHiringMutation } from '@/hooks/positions/use-hiring-mutation';
import { createPosition, updatePosition } from '@/lib/api/generated/positions';
import type { PositionFormValues } from '@/lib/positions/position-form';

/** Updates the position `positionId`, or creates one if it is absent. */
export function useSavePosition(
  shootId: string,
  positionId?: string,
): UseMutationResult<unknown, Error, PositionFormValues> {
  const { t } = useTranslation();
  const creationId = useCreationId();

  function savePosition(values: PositionFormValues): Promise<unknown> {
    const body = { ...values, headcount: Number(values.headcount) };
    return positionId
      ? updatePosition(positionId, body)
      : createPosition({ ...body, id: creationId, shoot_id: shootId });
  }

  return useHiringMutation(
    shootId,
    savePosition,
    t(positionId ? 'positions.editor.saved' : 'positions.editor.added'),
  );
}
