import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { TAB_LIST_PROPS } from '@/constants/accessibility';
import { mergeClassNames } from '@/lib/theme/class-names';

const TABS = [
  { name: 'Listings', icon: 'briefcase' },
  { name: 'MyShoots', icon: 'videocam' },
  { name: 'Network', icon: 'people' },
  { name: 'OwnProfile', icon: 'person-circle' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  return (
    <View
      {...TAB_LIST_PROPS}
      className="flex-row border-t border-outline bg-surface"
      style={{ paddingBottom: insets.bottom }}
    >
      {TABS.map(({ name, icon }) => {
        const isSelected = state.routeNames[state.index] === name;
        const color = isSelected ? 'content' : 'content-muted';
        return (
          <Pressable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            className="flex-1 items-center gap-0.5 py-2 active:opacity-60"
          >
            <View
              className={mergeClassNames(
                'h-8 w-14 items-center justify-center overflow-hidden rounded-full',
                isSelected && 'bg-accent-soft',
              )}
            >
              <Icon name={isSelected ? icon : `${icon}-outline`} size={23} color={color} />
            </View>
            <Text variant="badge" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {t(`common.tabs.${name}`)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
