import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { GENRE_ILLUSTRATIONS } from '@/constants/covers';
import type { Genre } from '@/lib/api/generated/api.schemas';
import { pickByHash } from '@/lib/format/text';
import { mergeClassNames } from '@/lib/theme/class-names';

export interface CoverSource {
  /** The shoot's id, which selects among the illustrations of its genre. */
  id: string;
  genre: Genre;
  url: string | null;
}

/** The illustration also stands in while `url` loads or is unreachable. `className` sets the size. */
export function Cover({ id, genre, url, className }: CoverSource & { className: string }) {
  return (
    <View aria-hidden className={mergeClassNames('overflow-hidden bg-hero', className)}>
      <Image
        accessibilityLabel=""
        source={pickByHash(GENRE_ILLUSTRATIONS[genre], id)}
        recyclingKey={id}
        style={StyleSheet.absoluteFill}
      />
      {url !== null && (
        <Image
          accessibilityLabel=""
          source={url}
          recyclingKey={id}
          transition={150}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
