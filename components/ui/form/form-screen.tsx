import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { type Control, type FieldValues, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/button';
import { FormScrollView } from '@/components/ui/form/form-scroll-view';
import { ActionBar, Screen } from '@/components/ui/screen';
import { BackButton, ScreenHeader } from '@/components/ui/screen-header';
import { confirmDiscard } from '@/lib/feedback/confirmation-store';

interface FormScreenProps<Values extends FieldValues> {
  title: string;
  control: Control<Values>;
  submitLabel: string;
  /** The result of useFormSubmit. */
  onSubmit: () => void;
  /** Leaves the screen after a successful submission. Defaults to going back. */
  onSaved?: () => void;
  headerActions?: ReactNode;
  /** The input is kept locally, so leaving needs no confirmation. */
  hasDraft?: boolean;
  isDestructive?: boolean;
  children: ReactNode;
}

/** A full-screen form with a submit bar above the keyboard, which asks before discarding changes. */
export function FormScreen<Values extends FieldValues>({
  title,
  control,
  submitLabel,
  onSubmit,
  onSaved,
  headerActions,
  hasDraft,
  isDestructive,
  children,
}: FormScreenProps<Values>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { isDirty, isSubmitting, isSubmitSuccessful } = useFormState({ control });
  const canGoBack = navigation.canGoBack();

  const hasUnsavedChanges = isDirty && !isSubmitSuccessful && !hasDraft;
  usePreventRemove(hasUnsavedChanges, ({ data }) =>
    confirmDiscard(() => navigation.dispatch(data.action)),
  );

  // iOS can freeze if a modal is presented while it restores a screen that was swiped away.
  useEffect(
    () => navigation.setOptions({ gestureEnabled: !hasUnsavedChanges }),
    [navigation, hasUnsavedChanges],
  );

  const leaveScreen = useEffectEvent(() => {
    if (onSaved) onSaved();
    else if (canGoBack) navigation.goBack();
  });
  useEffect(() => {
    if (isSubmitSuccessful) leaveScreen();
  }, [isSubmitSuccessful]);

  return (
    <Screen>
      <ScreenHeader
        title={title}
        leading={canGoBack && <BackButton icon="close" label={t('common.close')} />}
        actions={headerActions}
      />
      <FormScrollView>{children}</FormScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <ActionBar>
          <Button
            variant={isDestructive ? 'destructive' : 'primary'}
            label={submitLabel}
            isLoading={isSubmitting}
            onPress={onSubmit}
          />
        </ActionBar>
      </KeyboardStickyView>
    </Screen>
  );
}
