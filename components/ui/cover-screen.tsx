import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CoverHeader, type CoverHeaderProps } from '@/components/ui/cover-header';
import { QueryBanner, type QueryState } from '@/components/ui/query-view';
import { BackButton, ScreenHeader } from '@/components/ui/screen-header';
import { ThemeScope } from '@/components/ui/theme-scope';
import { HEADER_BAR_HEIGHT, SCREEN_PADDING } from '@/constants/theme';
import { usePullToRefresh } from '@/hooks/query/use-pull-to-refresh';

export interface CoverScreenProps extends CoverHeaderProps {
  /** Supplies the offline banner and pull to refresh. */
  query: QueryState<unknown>;
  /** IconButtons of the 'overlay' variant. */
  actions?: ReactNode;
  /** Follows the cover, and stays under the header bar once the cover has scrolled away. */
  tabStrip?: ReactNode;
  actionBar?: ReactNode;
  children: ReactNode;
}

/** A screen whose cover scrolls with its content, and collapses into the header bar. */
export function CoverScreen({
  query,
  actions,
  tabStrip,
  actionBar,
  children,
  ...headerProps
}: CoverScreenProps) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const refreshProps = usePullToRefresh(query.refetch);
  const [coverHeight, setCoverHeight] = useState(Infinity);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const collapseOffset = coverHeight - insets.top - HEADER_BAR_HEIGHT;

  return (
    <View className="flex-1 bg-background">
      {isFocused && <StatusBar style="light" />}
      {/* A pull on iOS uncovers this view behind the light status bar. */}
      <View className="absolute inset-x-0 top-0 h-1/3 bg-hero" />
      {/* It precedes the scroll view, so that a screen reader starts with Back. */}
      <View className="absolute inset-x-0 top-0 z-10">
        <ThemeScope scheme="dark">
          <View
            className={isCollapsed ? 'bg-surface' : 'bg-transparent'}
            style={{ paddingTop: insets.top }}
          >
            <ScreenHeader
              title={isCollapsed ? headerProps.title : undefined}
              subtitle={isCollapsed ? headerProps.subtitle : undefined}
              leading={<BackButton variant="overlay" />}
              actions={actions}
            />
          </View>
        </ThemeScope>
        {isCollapsed && <View className="bg-background">{tabStrip}</View>}
      </View>
      <ScrollView
        // A keyboard can then scroll content that has no control.
        tabIndex={0}
        refreshControl={
          <RefreshControl {...refreshProps} tintColor="white" progressViewOffset={insets.top} />
        }
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setIsCollapsed(nativeEvent.contentOffset.y >= collapseOffset)
        }
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <View onLayout={({ nativeEvent }) => setCoverHeight(nativeEvent.layout.height)}>
          <CoverHeader {...headerProps} />
        </View>
        <View className="grow bg-background">
          {tabStrip}
          <View
            className="gap-3 px-4 pt-3"
            style={{ paddingBottom: insets.bottom + SCREEN_PADDING }}
          >
            <QueryBanner query={query} />
            {children}
          </View>
        </View>
      </ScrollView>
      {actionBar}
    </View>
  );
}
