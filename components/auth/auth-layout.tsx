import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FormScrollView } from '@/components/ui/form/form-scroll-view';
import { Icon } from '@/components/ui/icon';
import { BackButton } from '@/components/ui/screen-header';
import { Scrim } from '@/components/ui/scrim';
import { Text } from '@/components/ui/text';
import { ThemeScope } from '@/components/ui/theme-scope';
import { WELCOME_ILLUSTRATION } from '@/constants/covers';
import { useIsNarrowScreen } from '@/hooks/theme/use-is-narrow-screen';

interface AuthLayoutProps {
  title: string;
  subtitle: string;
  hasBackButton?: boolean;
  children: ReactNode;
}

/** The frame of the signed-out screens, dark in both schemes. */
export function AuthLayout({ title, subtitle, hasBackButton, children }: AuthLayoutProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrowScreen();
  return (
    <ThemeScope scheme="dark" className="flex-1 bg-background">
      <StatusBar style="light" />
      <FormScrollView>
        <View className="-mx-4 -mt-1 grow justify-between" style={{ paddingTop: insets.top + 8 }}>
          <Image
            accessibilityLabel=""
            source={WELCOME_ILLUSTRATION}
            style={StyleSheet.absoluteFill}
          />
          <View className="min-h-11 flex-row items-center gap-2 px-4">
            {hasBackButton ? (
              <BackButton variant="overlay" />
            ) : (
              <Icon name="aperture" size={28} color="accent" />
            )}
            <Text variant="heading">{t('common.appName')}</Text>
          </View>
          <View className={`gap-1.5 px-4 ${isNarrow ? 'pt-14' : 'pt-20'}`}>
            <Scrim variant="fade-out" />
            <Text
              role="heading"
              variant="display"
              className={isNarrow ? 'text-[26px]/[30px]' : 'text-[34px]/[38px]'}
            >
              {title}
            </Text>
            <Text color="content-muted">{subtitle}</Text>
          </View>
        </View>
        <View className="gap-3" style={{ paddingBottom: insets.bottom + 8 }}>
          {children}
        </View>
      </FormScrollView>
    </ThemeScope>
  );
}
