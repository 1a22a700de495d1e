import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { mergeClassNames } from '@/lib/theme/class-names';

const CARD_CLASSES = 'rounded-card border border-outline bg-surface p-3.5';

interface CardProps {
  onPress?: () => void;
  className?: string;
  children: ReactNode;
}

export function Card({ onPress, className, children }: CardProps) {
  if (!onPress) return <View className={mergeClassNames(CARD_CLASSES, className)}>{children}</View>;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={mergeClassNames(CARD_CLASSES, 'active:opacity-70', className)}
    >
      {children}
    </Pressable>
  );
}

export function Divider() {
  return <View className="h-px bg-outline" />;
}

/** A card of a few rows, with dividers between them. A long list uses CardSegment instead. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <Card className="py-0">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualized list, drawn so that consecutive rows look like one RowGroup. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps) {
  return (
    <View
      className={mergeClassNames(
        'border-x border-outline bg-surface px-3.5',
        isFirst && 'rounded-t-card border-t',
        isLast && 'rounded-b-card border-b',
      )}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}
