import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { useSavedUri } from '@/hooks/documents/use-document-image';
import type { DocumentActions } from '@/hooks/documents/use-document-overlays';
import type { ShootDocument } from '@/lib/api/generated/api.schemas';
import { getCallSheetStatus } from '@/lib/documents/call-sheet-status';
import { formatDocumentOrigin } from '@/lib/documents/document-labels';
import { getViewedVariant } from '@/lib/documents/save-document';
import { formatFileSize } from '@/lib/files/file-size';
import { formatShortDay } from '@/lib/format/days';
import { joinDetails } from '@/lib/format/text';

const CATEGORY_TILES = {
  call_sheet: { icon: 'document-text-outline', tone: 'info' },
  schedule: { icon: 'calendar-clear-outline', tone: 'success' },
  photo: { icon: 'image-outline', tone: 'accent' },
  pdf: { icon: 'document-outline', tone: 'accent' },
  other: { icon: 'attach-outline', tone: 'neutral' },
} as const;

const STATUS_TONES = { current: 'success', outdated: 'accent', replaced: 'neutral' } as const;

interface DocumentRowProps {
  shootDocument: ShootDocument;
  actions: DocumentActions;
}

export function DocumentRow({ shootDocument, actions }: DocumentRowProps) {
  const { t } = useTranslation();
  const { id, name, category, shoot_date, size_bytes } = shootDocument;
  const isSaved = useSavedUri(shootDocument, getViewedVariant(shootDocument)) !== null;
  const isBusy = actions.busyDocumentId === id;
  const status = getCallSheetStatus(shootDocument);
  const isReplaced = status === 'replaced';
  const { icon, tone } = CATEGORY_TILES[category];
  const remoteStatus = isBusy ? t('documents.downloading') : formatFileSize(size_bytes);

  return (
    <View className="-mr-2.5 flex-row items-center">
      <Pressable
        role="button"
        disabled={isBusy}
        onPress={() => actions.runAction(shootDocument, 'open')}
        className="flex-1 flex-row items-center gap-3 py-3 active:opacity-60"
      >
        <View>
          <IconTile icon={icon} tone={isReplaced ? 'neutral' : tone} />
          {isSaved && (
            <View className="absolute -bottom-1.5 -right-1.5 size-5 items-center justify-center rounded-full bg-surface">
              <Icon name="checkmark-circle" size={19} color="success" />
            </View>
          )}
        </View>
        <View className="flex-1">
          <Text
            variant="body-strong"
            color={isReplaced ? 'content-muted' : 'content'}
            numberOfLines={2}
          >
            {name}
          </Text>
          <Text variant="small" color="content-muted">
            {joinDetails(
              formatDocumentOrigin(shootDocument),
              isSaved ? t('offline.saved') : remoteStatus,
            )}
          </Text>
          {status !== null && shoot_date !== null && (
            <View className="mt-1 flex-row flex-wrap items-center gap-x-2">
              <Badge label={t(`documents.revision.${status}`)} tone={STATUS_TONES[status]} />
              <Text variant="small-strong" color="content-muted">
                {formatShortDay(shoot_date)}
              </Text>
            </View>
          )}
        </View>
      </Pressable>
      <IconButton
        variant="plain"
        icon="ellipsis-horizontal"
        label={t('documents.actions.menu', { name })}
        isLoading={isBusy}
        onPress={() => actions.openMenu(id)}
      />
    </View>
  );
}
