import type { RouteProp } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { SCREEN_PADDING } from '@/constants/theme';
import type { StackParamList } from '@/lib/navigation/routes';

const SECTIONS = {
  rules: [
    { key: 'rules.honesty', icon: 'person-outline', tone: 'info' },
    { key: 'rules.listings', icon: 'film-outline', tone: 'accent' },
    { key: 'rules.respect', icon: 'people-outline', tone: 'success' },
    { key: 'rules.castings', icon: 'videocam-outline', tone: 'info' },
    { key: 'rules.confidentiality', icon: 'lock-closed-outline', tone: 'accent' },
    { key: 'rules.enforcement', icon: 'flag-outline', tone: 'danger' },
  ],
  privacy: [
    { key: 'privacy.storedData', icon: 'server-outline', tone: 'info' },
    { key: 'privacy.publicData', icon: 'eye-outline', tone: 'accent' },
    { key: 'privacy.contacts', icon: 'call-outline', tone: 'success' },
    { key: 'privacy.files', icon: 'images-outline', tone: 'info' },
    { key: 'privacy.mail', icon: 'mail-outline', tone: 'accent' },
    { key: 'privacy.device', icon: 'phone-portrait-outline', tone: 'success' },
    { key: 'privacy.deletion', icon: 'trash-outline', tone: 'danger' },
  ],
} as const;

export function PolicyScreen({ route }: { route: RouteProp<StackParamList, 'Policy'> }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { page } = route.params;
  return (
    <Screen>
      {/* Overrides the light status bar of Registration, which stays mounted below. */}
      <StatusBar style="auto" />
      <ScreenHeader title={t(`settings.${page}.title`)} />
      {/* Nothing inside takes focus, so the view does, for scrolling with a keyboard. */}
      <ScrollView
        tabIndex={0}
        contentContainerStyle={{
          gap: 12,
          paddingHorizontal: SCREEN_PADDING,
          paddingBottom: insets.bottom + SCREEN_PADDING,
        }}
      >
        <Text color="content-muted" className="py-1">
          {t(`settings.${page}.introduction`)}
        </Text>
        {SECTIONS[page].map(({ key, icon, tone }) => (
          <Card key={key} className="gap-2.5">
            <View className="flex-row items-center gap-3">
              <IconTile icon={icon} tone={tone} size={36} />
              <Text role="heading" variant="heading" className="flex-1">
                {t(`settings.${key}.title`)}
              </Text>
            </View>
            <Text selectable>{t(`settings.${key}.text`)}</Text>
          </Card>
        ))}
      </ScrollView>
    </Screen>
  );
}
