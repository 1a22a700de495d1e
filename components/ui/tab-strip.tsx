import { useEffect, useRef, useState } from 'react';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';

import type { SelectionProps } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { TAB_LIST_PROPS } from '@/constants/accessibility';
import { useIsNarrowScreen } from '@/hooks/theme/use-is-narrow-screen';
import { mergeClassNames } from '@/lib/theme/class-names';

/** Underlined tabs. If they overflow, the strip scrolls to keep the selected one visible. */
export function TabStrip<Value extends string>({
  options,
  value,
  onChange,
}: SelectionProps<Value>) {
  const scrollViewRef = useRef<ScrollView>(null);
  const [contentWidth, setContentWidth] = useState(0);
  const windowWidth = useWindowDimensions().width;
  const isNarrow = useIsNarrowScreen();
  const overflowWidth = Math.max(0, contentWidth - windowWidth);
  const selectedIndex = options.findIndex((option) => option.value === value);
  const scrollOffset = (overflowWidth * selectedIndex) / (options.length - 1);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: scrollOffset });
  }, [scrollOffset]);

  return (
    <View className="border-b border-outline">
      <ScrollView
        ref={scrollViewRef}
        {...TAB_LIST_PROPS}
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={(width) => setContentWidth(width)}
        contentContainerClassName="grow justify-between px-2.5"
      >
        {options.map((option, index) => (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={index === selectedIndex}
            onPress={() => onChange(option.value)}
            className={mergeClassNames('active:opacity-60', isNarrow ? 'px-1' : 'px-1.5')}
          >
            <View
              className={mergeClassNames(
                'min-h-11 justify-center border-b-[3px] pt-[3px]',
                index === selectedIndex ? 'border-accent' : 'border-transparent',
              )}
            >
              <Text
                variant="small-strong"
                color={index === selectedIndex ? 'content' : 'content-muted'}
                className={isNarrow ? '' : 'text-[14px]/[18px]'}
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        ))}
      </ScrollView>
    </View>
  );
}
