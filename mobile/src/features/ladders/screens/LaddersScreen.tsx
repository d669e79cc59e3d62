import { LADDER_TYPES } from '@erg/core/ladder/vocabulary';
import { MACHINES } from '@erg/core/race/event';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Loaded } from '@/components/shared/Loaded';
import { PendingUploads } from '@/components/shared/PendingUploads';
import { Screen } from '@/components/ui/Screen';
import { Stack } from '@/components/ui/Stack';
import { FilterChoices } from '../components/FilterChoices';
import { LadderGroups } from '../components/LadderGroups';
import { Shortcuts } from '../components/Shortcuts';
import { filterLadders, useFilters } from '../filters';
import { useLiveLadders } from '../hooks';

export function LaddersScreen() {
  const { t } = useTranslation();
  const query = useLiveLadders();
  const filter = useFilters((filters) => filters.ladders);
  return (
    <Screen title={t('common.tabs.Ladders')} refresh={query.refetch}>
      <PendingUploads />
      <Stack>
        <Shortcuts />
        <View>
          <FilterChoices
            label={t('ladders.machineFilter')}
            anyLabel={t('ladders.allMachines')}
            values={MACHINES}
            labelOf={(machine) => t(`common.machine.${machine}`)}
            value={filter.machine}
            onChange={(machine) => filterLadders({ ...filter, machine })}
          />
          <FilterChoices
            label={t('ladders.typeFilter')}
            anyLabel={t('ladders.allTypes')}
            values={LADDER_TYPES}
            labelOf={(type) => t(`common.ladderType.${type}`)}
            value={filter.type}
            onChange={(type) => filterLadders({ ...filter, type })}
          />
        </View>
      </Stack>
      <Loaded query={query}>{(ladders) => <LadderGroups ladders={ladders} />}</Loaded>
    </Screen>
  );
}
