import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { NotLoaded } from '@/components/shared/Loaded';
import { OfflineBanner } from '@/components/shared/OfflineBanner';
import { WeighInNotice } from '@/components/shared/WeighInNotice';
import { Card } from '@/components/ui/Card';
import { Hairline } from '@/components/ui/Hairline';
import { Placard } from '@/components/ui/Placard';
import { Screen } from '@/components/ui/Screen';
import { space } from '@/lib/theme';
import { refreshReads } from '@/services/queries/queryClient';
import type { Schemas } from '@/types/api';
import { filterStandings, useFilters } from '../filters';
import { pageStartFor, useRankWindow } from '../rankWindow';
import { EntryActions } from './EntryActions';
import { ListTools } from './ListTools';
import { RankList } from './RankList';
import { StandingsFilters } from './StandingsFilters';
import { StandingsSummary } from './StandingsSummary';

interface Props {
  ladder: Schemas['Ladder'];
  switcher?: ReactNode;
}

export function Standings({ ladder, switcher }: Props) {
  const { t } = useTranslation();
  const filter = useFilters(({ standings }) => standings[ladder.id]) ?? {};
  const isFiltered = Boolean(filter.ageGroup ?? filter.sexCategory);
  // "Top" holds for one entry: joining, or switching ladder, opens at the own row again.
  const [jump, setJump] = useState<{ awayFrom?: string; count: number }>({ count: 0 });
  const jumpTo = (awayFrom?: string) => setJump(({ count }) => ({ awayFrom, count: count + 1 }));
  const clearFilter = () => filterStandings(ladder.id, {});
  const toOwnRow = () => {
    clearFilter();
    jumpTo();
  };

  const openingEntry = isFiltered || jump.awayFrom === ladder.myEntry?.id ? null : ladder.myEntry;
  const afterRank = pageStartFor(openingEntry?.rank ?? 1);
  const visit = JSON.stringify([ladder.id, filter, afterRank, jump.count, openingEntry?.isPlaced]);
  const ranks = useRankWindow(ladder.id, filter, afterRank, jump.count);
  const { query } = ranks;
  const empty = isFiltered ? (
    <Placard
      icon="funnel-outline"
      {...t('ladders.standings.noMatch', { returnObjects: true })}
      action={{ label: t('ladders.clearFilters'), onPress: clearFilter }}
    />
  ) : (
    <Placard icon="podium-outline" {...t('ladders.standings.empty', { returnObjects: true })} />
  );
  return (
    <Screen scrolls={false} footer={<EntryActions ladder={ladder} />}>
      <ScrollView style={styles.head} contentContainerStyle={styles.headContent}>
        {query.data && <OfflineBanner query={query} />}
        {switcher}
        <StandingsSummary ladder={ladder} />
        {ladder.myEntry && <WeighInNotice ladder={ladder} />}
        <StandingsFilters filter={filter} onChange={(next) => filterStandings(ladder.id, next)} />
      </ScrollView>
      <Card style={styles.board}>
        <ListTools
          refresh={refreshReads}
          toTop={() => jumpTo(ladder.myEntry?.id)}
          toOwnRow={ladder.myEntry ? toOwnRow : undefined}
        />
        <Hairline />
        {query.data ? (
          <RankList
            key={visit}
            {...ranks}
            standings={query.data}
            opensAtOwnRow={openingEntry !== null}
            empty={empty}
          />
        ) : (
          <NotLoaded query={query} />
        )}
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // On a small screen, or with large text, the head scrolls and leaves the list its half.
  head: { flexGrow: 0, flexShrink: 1, marginHorizontal: -space.gutter, marginBottom: -space.small },
  headContent: { paddingHorizontal: space.gutter, gap: space.small },
  board: { flexGrow: 1, flexShrink: 0, flexBasis: '50%', padding: 0, gap: 0, overflow: 'hidden' },
});
