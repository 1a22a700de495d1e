import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup } from '@/components/ui/chip';
import { Field } from '@/components/ui/form/field';
import { Genre, type MatchPreferences } from '@/lib/api/generated/api.schemas';

/** An empty `genres` matches any genre. */
export function GenresField({ control }: { control: Control<MatchPreferences> }) {
  const { t } = useTranslation();
  const { value: genres, onChange } = useController({ control, name: 'genres' }).field;
  return (
    <Field label={t('matching.genres')}>
      <ChipGroup>
        <Chip
          role="checkbox"
          label={t('matching.anyGenre')}
          isSelected={genres.length === 0}
          onPress={() => onChange([])}
        />
        {Object.values(Genre).map((genre) => {
          const isSelected = genres.includes(genre);
          const otherGenres = genres.filter((otherGenre) => otherGenre !== genre);
          return (
            <Chip
              key={genre}
              role="checkbox"
              label={t(`common.genres.${genre}`)}
              isSelected={isSelected}
              onPress={() => onChange(isSelected ? otherGenres : [...otherGenres, genre])}
            />
          );
        })}
      </ChipGroup>
    </Field>
  );
}
