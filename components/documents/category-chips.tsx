import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, ChipRow } from '@/components/ui/chip';
import { DocumentCategory } from '@/lib/api/generated/api.schemas';
import type { DocumentFilter } from '@/lib/documents/document-list';

const FILTERS: DocumentFilter[] = ['all', ...Object.values(DocumentCategory)];

interface CategoryChipsProps {
  filter: DocumentFilter;
  onChange: (filter: DocumentFilter) => void;
}

export function CategoryChips({ filter, onChange }: CategoryChipsProps) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('documents.upload.category')} className="pt-2">
      <ChipRow>
        {FILTERS.map((value) => (
          <Chip
            key={value}
            role="radio"
            label={t(`documents.filters.${value}`)}
            isSelected={value === filter}
            onPress={() => onChange(value)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
