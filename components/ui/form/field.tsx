import { type ReactNode, type Ref, use, useEffect, useImperativeHandle, useRef } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { AccessibilityInfo, Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { IconName } from '@/constants/theme';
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

interface FieldFrameProps {
  isFocused?: boolean;
  hasError: boolean;
  children: ReactNode;
}

export function FieldFrame({ isFocused = false, hasError, children }: FieldFrameProps) {
  return (
    <View className="min-h-12 flex-row items-center gap-2 rounded-control bg-surface px-3.5">
      {/* The border is an overlay, so that its width does not move the content. */}
      <View
        className={mergeClassNames(
          'pointer-events-none absolute inset-0 rounded-control border border-outline',
          isFocused && 'border-2 border-primary',
          hasError && 'border-2 border-danger',
        )}
      />
      {children}
    </View>
  );
}

interface FieldValueProps {
  valueText: string;
  placeholder: string;
  icon: IconName;
  hasError: boolean;
}

/** The framed, read-only value of a field that is edited in a sheet or dialog. */
export function FieldValue({ valueText, placeholder, icon, hasError }: FieldValueProps) {
  return (
    <FieldFrame hasError={hasError}>
      <Text color={valueText ? 'content' : 'content-muted'} className="flex-1 py-1.5">
        {valueText || placeholder}
      </Text>
      <Icon name={icon} size={18} color="content-muted" />
    </FieldFrame>
  );
}

export function FieldButton({
  label,
  onPress,
  ...valueProps
}: FieldValueProps & { label: string; onPress: () => void }) {
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${valueProps.valueText || valueProps.placeholder}`}
      onPress={onPress}
      className="active:opacity-70"
    >
      <FieldValue {...valueProps} />
    </Pressable>
  );
}
