import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { pickByHash } from '@/lib/format/text';

// Each has a contrast of at least 5:1 with white.
const BACKGROUND_COLORS = [
  '#3D6B50',
  '#8A4A2F',
  '#96365A',
  '#35598F',
  '#5B45A0',
  '#1F6A73',
  '#7A5A14',
] as const;

function getInitials(displayName: string): string {
  const initials = displayName.split(' ').flatMap((word) => /[\p{L}\p{N}]/u.exec(word) ?? []);
  return initials.slice(0, 2).join('').toUpperCase();
}

interface AvatarProps {
  user: { id: string; display_name: string; photo_url: string | null };
  size?: number;
}

export function Avatar({ user, size = 44 }: AvatarProps) {
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full"
      style={{ width: size, height: size, backgroundColor: pickByHash(BACKGROUND_COLORS, user.id) }}
    >
      <Text
        variant="heading"
        allowFontScaling={false}
        style={{ color: 'white', fontSize: size * 0.37, lineHeight: size * 0.5 }}
      >
        {getInitials(user.display_name)}
      </Text>
      {user.photo_url !== null && (
        <Image
          accessibilityLabel=""
          source={user.photo_url}
          recyclingKey={user.id}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
