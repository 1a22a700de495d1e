import { type ReactNode, type Ref, use, useEffect, useImperativeHandle, useRef } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { AccessibilityInfo, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { ScrollIntoViewContext } from '@/hooks/forms/use-scroll-into-view';
import { mergeClassNames } from '@/lib/theme/class-names';

/** The props that every react-hook-form field takes. */
export interface ControlledFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: Path<Values>;
  label: string;
  hint?: string;
  className?: string;
}

interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  counter?: ReactNode;
  /** The controller's `field.ref`, for a control that takes no focus. An error scrolls to it. */
  focusRef?: Ref<{ focus: () => void }>;
  className?: string;
  children: ReactNode;
}

/** A label above a control, and its error or hint below. */
export function Field({ label, hint, error, counter, focusRef, className, children }: FieldProps) {
  const viewRef = useRef<View>(null);
  const scrollIntoView = use(ScrollIntoViewContext);
  useImperativeHandle(focusRef, () => ({ focus: () => scrollIntoView?.(viewRef.current) }), [
    scrollIntoView,
  ]);

  // Neither VoiceOver nor TalkBack announces the 'alert' role by itself.
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(`${label}, ${error}`);
  }, [label, error]);

  const note = error ?? hint;
  return (
    <View ref={viewRef} className={mergeClassNames('gap-1.5', className)}>
      <Text variant="small-strong">{label}</Text>
      {children}
      {Boolean(note ?? counter) && (
        <View className="flex-row gap-1.5">
          {error !== undefined && <Icon name="alert-circle" size={16} color="danger" />}
          <Text
            role={error ? 'alert' : undefined}
            variant="small"
            color={error ? 'danger' : 'content-muted'}
            className="flex-1"
          >
            {note}
          </Text>
          {counter}
        </View>
      )}
    </View>
  );
}
