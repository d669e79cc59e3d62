import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { Placard } from '@/components/ui/Placard';
import { Section } from '@/components/ui/Section';
import type { Schemas } from '@/types/api';
import { filterLadders, useFilters } from '../filters';
import { LadderRow } from './LadderRow';

type Ladder = Schemas['Ladder'];

const GROUPS = ['joined', 'gym', 'public'] as const;

const groupOf = ({ myEntry, gym }: Ladder) => (myEntry ? 'joined' : gym ? 'gym' : 'public');

export function LadderGroups({ ladders }: { ladders: Ladder[] }) {
  const { t } = useTranslation();
  const { machine, type } = useFilters((filters) => filters.ladders);
  const matching = ladders.filter(
    (ladder) => (!machine || ladder.machine === machine) && (!type || ladder.type === type),
  );
  if (matching.length === 0) {
    return (
      <Placard
        icon="funnel-outline"
        {...t('ladders.noMatch', { returnObjects: true })}
        action={{ label: t('ladders.clearFilters'), onPress: () => filterLadders({}) }}
      />
    );
  }
  return (
    <>
      {!ladders.some((ladder) => ladder.myEntry) && <Notice message={t('ladders.firstStep')} />}
      {GROUPS.map((group) => {
        const members = matching.filter((ladder) => groupOf(ladder) === group);
        if (members.length === 0) return null;
        return (
          <Section
            key={group}
            title={t(`ladders.group.${group}`)}
            layout={group === 'joined' ? 'group' : 'rows'}
          >
            {members.map((ladder) => (
              <LadderRow key={ladder.id} ladder={ladder} />
            ))}
          </Section>
        );
      })}
    </>
  );
}
