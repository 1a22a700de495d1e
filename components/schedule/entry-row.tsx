import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { EntrySummary, type EntrySummaryProps } from '@/components/schedule/entry-summary';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { openMap } from '@/lib/device/external-links';

/** A press opens the editor if `onEdit` is given, and otherwise the entry's location in maps. */
export function EntryRow({ entry, crew, onEdit }: EntrySummaryProps & { onEdit?: () => void }) {
  const { t } = useTranslation();
  const { location } = entry;
  const summary = <EntrySummary entry={entry} crew={crew} />;

  if (onEdit) {
    return (
      <View className="-mr-2.5 flex-row items-start">
        <Pressable
          role="button"
          accessibilityHint={t('schedule.editor.editTitle')}
          onPress={onEdit}
          className="flex-1 active:opacity-60"
        >
          {summary}
        </Pressable>
        {location !== null && (
          <IconButton
            variant="plain"
            icon="navigate-outline"
            label={t('schedule.openMap', { location })}
            onPress={() => openMap(location)}
          />
        )}
      </View>
    );
  }
  if (location === null) return summary;
  return (
    <Pressable
      role="button"
      accessibilityHint={t('schedule.openMap', { location })}
      onPress={() => openMap(location)}
      className="flex-row gap-2 active:opacity-60"
    >
      {summary}
      <View className="pt-3.5">
        <Icon name="navigate-outline" size={17} color="content-muted" />
      </View>
    </Pressable>
  );
}
