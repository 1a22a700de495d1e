import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { SearchField } from '@/components/ui/search-field';
import { SectionedRow } from '@/components/ui/sectioned-row';
import { SelectionIcon } from '@/components/ui/selection-icon';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { showToast } from '@/lib/feedback/toast-store';
import { joinDetails, matchesSearch } from '@/lib/format/text';
import type { Option } from '@/lib/forms/option';

interface OptionSheetProps {
  title: string;
  options: Option[];
  values: string[];
  /** With 1, a choice replaces the value and closes the sheet. */
  maxCount?: number;
  /** Offers what the user typed as a last option. */
  buildCustomOption?: (searchText: string) => Option | undefined;
  onChange: (values: string[]) => void;
  onClose: () => void;
}

/** A searchable list for choosing one or several options. */
export function OptionSheet(props: OptionSheetProps) {
  return (
    <Sheet isTall title={props.title} onClose={props.onClose}>
      <OptionList {...props} />
    </Sheet>
  );
}

function OptionList({
  options,
  values,
  maxCount = Infinity,
  buildCustomOption,
  onChange,
  onClose,
}: OptionSheetProps) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const matches = options.filter((option) =>
    matchesSearch(joinDetails(option.label, option.detail, option.keywords), searchText),
  );
  const customOption = buildCustomOption?.(searchText.trim());
  if (customOption) matches.push(customOption);

  function toggleValue(value: string): void {
    if (maxCount === 1) {
      onChange([value]);
      onClose();
    } else if (values.includes(value)) {
      onChange(values.filter((otherValue) => otherValue !== value));
    } else if (values.length < maxCount) {
      onChange([...values, value]);
    } else {
      showToast({
        message: t('common.validation.tooMany', { max: maxCount }),
        icon: 'alert-circle-outline',
      });
    }
  }

  return (
    <>
      <View className="flex-row px-4 pb-1">
        <SearchField
          placeholder={t('common.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View className="px-4 pb-3">
          {matches.map(({ value, label, detail }, index) => {
            const isSelected = values.includes(value);
            return (
              <SectionedRow
                key={value}
                items={matches}
                index={index}
                getSectionTitle={(option) => option.section}
              >
                <Pressable
                  role={maxCount === 1 ? 'radio' : 'checkbox'}
                  aria-checked={isSelected}
                  aria-label={joinDetails(label, detail)}
                  onPress={() => toggleValue(value)}
                  className="min-h-12 flex-row items-center gap-3 py-2 active:opacity-60"
                >
                  <View className="flex-1">
                    <Text variant={isSelected ? 'body-strong' : 'body'}>{label}</Text>
                    {detail !== undefined && (
                      <Text variant="small" color="content-muted">
                        {detail}
                      </Text>
                    )}
                  </View>
                  <SelectionIcon isSelected={isSelected} />
                </Pressable>
              </SectionedRow>
            );
          })}
          {matches.length === 0 && (
            <EmptyState
              icon="search-outline"
              title={t('common.noResults.title')}
              message={t('common.noResults.message')}
            />
          )}
        </View>
      </BottomSheetScrollView>
      {maxCount > 1 && (
        <View className="flex-row gap-2 border-t border-outline px-4 pt-3">
          <Button
            variant="secondary"
            label={t('common.clear')}
            isDisabled={values.length === 0}
            onPress={() => onChange([])}
          />
          <Button label={t('common.done')} onPress={onClose} className="flex-1" />
        </View>
      )}
    </>
  );
}
