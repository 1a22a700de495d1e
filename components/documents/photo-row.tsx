import { Image } from 'expo-image';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { useDocumentImage } from '@/hooks/documents/use-document-image';
import type { DocumentActions } from '@/hooks/documents/use-document-overlays';
import type { ShootDocument } from '@/lib/api/generated/api.schemas';
import { PHOTO_COLUMN_COUNT } from '@/lib/documents/document-list';

function PhotoTile({ photo, actions }: { photo: ShootDocument; actions: DocumentActions }) {
  const { uri, error } = useDocumentImage(photo, 'thumbnail');
  return (
    <Pressable
      role="button"
      aria-label={photo.name}
      onPress={() => actions.runAction(photo, 'open')}
      onLongPress={() => actions.openMenu(photo.id)}
      className="aspect-square items-center justify-center overflow-hidden rounded-thumbnail bg-surface-muted active:opacity-70"
    >
      {uri === null ? (
        <Icon
          name={error ? 'cloud-offline-outline' : 'image-outline'}
          size={26}
          color="content-muted"
        />
      ) : (
        <Image
          accessibilityLabel=""
          source={{ uri }}
          cachePolicy="memory"
          recyclingKey={photo.id}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Pressable>
  );
}

export function PhotoRow({
  photos,
  actions,
}: {
  photos: ShootDocument[];
  actions: DocumentActions;
}) {
  const cells = Array.from({ length: PHOTO_COLUMN_COUNT }, (_, index) => photos[index]);
  return (
    <View className="flex-row gap-2 pb-2">
      {cells.map((photo, columnIndex) => (
        <View key={columnIndex} className="flex-1">
          {photo && <PhotoTile photo={photo} actions={actions} />}
        </View>
      ))}
    </View>
  );
}
