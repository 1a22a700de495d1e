import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, ChipRow } from '@/components/ui/chip';
import { TextField } from '@/components/ui/form/text-field';
import type { ScheduleEntryDetail } from '@/lib/api/generated/api.schemas';
import { limits } from '@/lib/api/generated/limits';
import type { EntryFormValues } from '@/lib/schedule/entry-form';
import { suggestLocations } from '@/lib/schedule/location-suggestions';

interface LocationFieldProps {
  control: Control<EntryFormValues>;
  entries: ScheduleEntryDetail[];
}

export function LocationField({ control, entries }: LocationFieldProps) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'location' });
  const suggestions = suggestLocations(entries, field.value);
  return (
    <View>
      <TextField
        control={control}
        name="location"
        label={t('schedule.editor.location')}
        placeholder={t('schedule.editor.locationPlaceholder')}
        maxLength={limits.ScheduleEntryCreate.location.max}
        returnKeyType="done"
      />
      {suggestions.length > 0 && (
        <View className="-mx-4 -mb-1 mt-1">
          <ChipRow>
            {suggestions.map((location) => (
              <Chip
                key={location}
                icon="location-outline"
                label={location}
                onPress={() => field.onChange(location)}
              />
            ))}
          </ChipRow>
        </View>
      )}
    </View>
  );
}
