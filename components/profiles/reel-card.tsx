import { openBrowserAsync } from 'expo-web-browser';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Cover } from '@/components/ui/cover';
import { Icon } from '@/components/ui/icon';
import { Scrim } from '@/components/ui/scrim';
import { Text } from '@/components/ui/text';
import { ThemeScope } from '@/components/ui/theme-scope';
import { useReelPoster } from '@/hooks/profiles/use-reel-poster';
import type { VideoLink } from '@/lib/api/generated/api.schemas';
import { openExternalUrl } from '@/lib/device/external-links';
import { joinDetails } from '@/lib/format/text';

const PROVIDER_NAMES = { youtube: 'YouTube', vimeo: 'Vimeo', dailymotion: 'Dailymotion' };

export function ReelCard({ reel }: { reel: VideoLink }) {
  const { t } = useTranslation();
  const posterUrl = useReelPoster(reel);
  // openBrowserAsync rejects on an Android phone whose browser has no Custom Tabs.
  const playReel = () => void openBrowserAsync(reel.url).catch(() => openExternalUrl(reel.url));

  return (
    <Pressable role="link" onPress={playReel} className="active:opacity-80">
      <ThemeScope
        scheme="dark"
        className="aspect-video items-center justify-center overflow-hidden rounded-card"
      >
        <Cover id={reel.url} genre="feature_film" url={posterUrl} className="absolute inset-0" />
        <View className="absolute inset-x-0 bottom-0 px-3.5 pb-3 pt-8">
          <Scrim variant="fade-out" />
          <Text variant="body-strong">
            {joinDetails(t('profiles.reel.title'), PROVIDER_NAMES[reel.provider])}
          </Text>
        </View>
        <View className="size-14 items-center justify-center rounded-full bg-accent pl-1">
          <Icon name="play" size={24} color="on-primary" />
        </View>
      </ThemeScope>
    </Pressable>
  );
}
