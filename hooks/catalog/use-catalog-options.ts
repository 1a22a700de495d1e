import { useTranslation } from 'react-i18next';

import { useCatalog } from '@/hooks/catalog/use-catalog';
import { Genre } from '@/lib/api/generated/api.schemas';
import type { Option } from '@/lib/forms/option';

export function useCatalogOptions(): Record<
  'genreOptions' | 'regionOptions' | 'tradeOptions',
  Option[]
> {
  const { t } = useTranslation();
  const { trades, regions } = useCatalog();
  return {
    genreOptions: Object.values(Genre).map((genre) => ({
      value: genre,
      label: t(`common.genres.${genre}`),
      section: t('common.genreSection'),
    })),
    regionOptions: regions.map(({ id, label, search_text }) => ({
      value: id,
      label,
      section: t(
        id.startsWith('FR-') ? 'common.regionSections.france' : 'common.regionSections.world',
      ),
      keywords: search_text,
    })),
    tradeOptions: trades.map(({ id, label, department_label, search_text }) => ({
      value: id,
      label,
      section: department_label,
      keywords: search_text,
    })),
  };
}
