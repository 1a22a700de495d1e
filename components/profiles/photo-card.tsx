import { View } from 'react-native';

import { GalleryImage } from '@/components/profiles/gallery-image';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

interface PhotoCardProps {
  url: string;
  text: string;
  isPlaceholderText: boolean;
  isBusy: boolean;
  onPress?: () => void;
}

/** A cell of the gallery editor's two-column grid. */
export function PhotoCard({ url, text, isPlaceholderText, isBusy, onPress }: PhotoCardProps) {
  return (
    <View className="w-1/2 p-1.5">
      <Card onPress={onPress} className="grow overflow-hidden p-0">
        <GalleryImage url={url} isBusy={isBusy} className="aspect-[4/3]" />
        <View className="flex-row gap-1.5 p-2.5">
          <Text
            variant="small"
            color={isPlaceholderText ? 'content-muted' : 'content'}
            numberOfLines={2}
            className="flex-1"
          >
            {text}
          </Text>
          {onPress && <Icon name="ellipsis-horizontal" size={18} color="content-muted" />}
        </View>
      </Card>
    </View>
  );
}
