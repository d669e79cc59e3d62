import { highestPlacement } from '@erg/core/ladder/ranks';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { momentText } from '@/lib/dates';
import { dotted, eventTitle, ladderKind } from '@/lib/labels';
import { space } from '@/lib/theme';
import type { Schemas } from '@/types/api';
import { bestText } from '../wording';
import { OwnRank } from './OwnRank';

export function StandingsSummary({ ladder }: { ladder: Schemas['Ladder'] }) {
  const { t } = useTranslation();
  const { myEntry, entryCount } = ladder;
  const detail = myEntry ? bestText(ladder) : t('ladders.athletes', { count: entryCount });
  return (
    <Stack row gap="medium" style={styles.summary}>
      <Stack grow style={styles.words}>
        <Text role="heading" preset="title">
          {eventTitle(ladder)}
        </Text>
        <Text preset="note" tone="secondary">
          {dotted(ladderKind(ladder), detail)}
        </Text>
        {myEntry?.lockedUntil && (
          <Text preset="note" tone="warning">
            {t('ladders.standings.locked', { time: momentText(myEntry.lockedUntil) })}
          </Text>
        )}
        {myEntry && !myEntry.isPlaced && myEntry.rank > highestPlacement(entryCount) && (
          <Text preset="note" tone="accent">
            {t('ladders.standings.unplaced', { rank: highestPlacement(entryCount) })}
          </Text>
        )}
      </Stack>
      {myEntry && <OwnRank rank={myEntry.rank} total={entryCount} />}
    </Stack>
  );
}

const styles = StyleSheet.create({ summary: { paddingRight: space.tight }, words: { gap: 1 } });
