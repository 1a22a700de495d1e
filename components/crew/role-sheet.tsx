import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components/ui/option-sheet';
import { useCatalogOptions } from '@/hooks/catalog/use-catalog-options';
import type { Option } from '@/lib/forms/option';

interface RoleSheetProps {
  /** A trade id or free text. */
  role: string;
  /** Listed first, after `role`. */
  suggestedRoles?: string[];
  onChange: (role: string) => void;
  onClose: () => void;
}

/** Chooses a trade, or takes the search text as a role that the catalogue lacks. */
export function RoleSheet({ role, suggestedRoles = [], onChange, onClose }: RoleSheetProps) {
  const { t } = useTranslation();
  const { tradeOptions } = useCatalogOptions();
  const firstRoles = [...new Set([role, ...suggestedRoles])];
  const options = [
    ...firstRoles.map((value) => ({
      value,
      label: value,
      ...tradeOptions.find((option) => option.value === value),
      section: t('crew.roles.suggested'),
    })),
    ...tradeOptions.filter(({ value }) => !firstRoles.includes(value)),
  ];

  function buildCustomOption(text: string): Option | undefined {
    const isListed = options.some(
      ({ value, label }) => value === text || label.toLowerCase() === text.toLowerCase(),
    );
    if (text === '' || isListed) return undefined;
    return { value: text, label: text, section: t('crew.roles.custom') };
  }

  return (
    <OptionSheet
      title={t('crew.roles.title')}
      options={options}
      buildCustomOption={buildCustomOption}
      values={[role]}
      maxCount={1}
      onChange={([newRole = role]) => onChange(newRole)}
      onClose={onClose}
    />
  );
}
