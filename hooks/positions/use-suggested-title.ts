import { useEffect, useRef } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';

import { useCatalog } from '@/hooks/catalog/use-catalog';
import type { PositionFormValues } from '@/lib/positions/position-form';

/** Copies the chosen trade's label to the title, unless the user has typed another title. */
export function useSuggestedTitle({
  control,
  getValues,
  setValue,
}: UseFormReturn<PositionFormValues>): void {
  const tradeLabel = useCatalog().getTradeLabel(useWatch({ control, name: 'trade' }));
  const previousLabelRef = useRef(tradeLabel);

  useEffect(() => {
    const previousLabel = previousLabelRef.current;
    previousLabelRef.current = tradeLabel;
    if (tradeLabel !== previousLabel && ['', previousLabel].includes(getValues('title'))) {
      setValue('title', tradeLabel, { shouldValidate: true });
    }
  }, [getValues, setValue, tradeLabel]);
}
