import { AGE_GROUPS } from '@erg/core/ladder/ageGroup';
import { SEX_CATEGORIES } from '@erg/core/people/profile';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { StandingsFilter } from '../api';
import { FilterChoices } from './FilterChoices';

interface Props {
  filter: StandingsFilter;
  onChange: (filter: StandingsFilter) => void;
}

export function StandingsFilters({ filter, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <View>
      <FilterChoices
        label={t('ladders.standings.ageFilter')}
        anyLabel={t('common.all')}
        values={AGE_GROUPS}
        labelOf={(group) => t(`common.ageGroup.${group}`)}
        value={filter.ageGroup}
        onChange={(ageGroup) => onChange({ ...filter, ageGroup })}
      />
      <FilterChoices
        label={t('ladders.standings.sexFilter')}
        anyLabel={t('ladders.standings.everyone')}
        values={SEX_CATEGORIES}
        labelOf={(category) => t(`common.sexCategory.${category}`)}
        value={filter.sexCategory}
        onChange={(sexCategory) => onChange({ ...filter, sexCategory })}
      />
    </View>
  );
}
