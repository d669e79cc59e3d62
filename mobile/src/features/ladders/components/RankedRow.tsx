import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RankLine } from '@/components/shared/RankLine';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/lib/theme';
import { useNavigator } from '@/lib/useNavigator';
import type { Schemas } from '@/types/api';
import { blockText, reachText, scoreText } from '../wording';

interface Props {
  ladder: Schemas['Ladder'];
  row: Schemas['RankedEntry'];
  /** Absent for a row that is out of reach. */
  reach: Schemas['EntryInReach'] | undefined;
  isOpen: boolean;
  index: number;
  onToggle: (entryId: string, index: number) => void;
}

function Offer({ ladder, row, reach }: Props) {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const obstacle = reach ? blockText(reach) : reachText(ladder);
  const target = { ladderId: ladder.id, entryId: row.entryId };
  return (
    <View style={styles.offer}>
      {obstacle ? (
        <Text role="status" preset="note" tone={reach ? 'warning' : 'secondary'}>
          {obstacle}
        </Text>
      ) : (
        <Button
          icon="flash"
          label={t('ladders.standings.challenge')}
          onPress={() => navigator.navigate('ChallengeCreate', target)}
        />
      )}
    </View>
  );
}

/** A line of the leaderboard. A tap opens the Challenge button under it, or why there is none. */
export const RankedRow = memo(function RankedRow(props: Props) {
  const { ladder, row, reach, isOpen, index, onToggle } = props;
  const { t } = useTranslation();
  const isMe = row.entryId === ladder.myEntry?.id;
  const score = scoreText(row.score, ladder);
  const remark = reach && t('ladders.standings.inReach');
  const spoken = [
    t('ladders.standings.rank', { rank: row.rank }),
    row.name,
    t(`common.ageGroup.${row.ageGroup}`),
    score ?? t('ladders.noScore'),
    isMe ? t('common.you') : remark,
  ];
  return (
    <View>
      <Touchable
        aria-label={spoken.filter(Boolean).join(', ')}
        aria-expanded={isOpen}
        onPress={() => onToggle(row.entryId, index)}
      >
        <RankLine {...row} score={score} isMe={isMe} remark={remark} />
      </Touchable>
      {isOpen && <Offer {...props} />}
    </View>
  );
});

const styles = StyleSheet.create({
  offer: { paddingHorizontal: space.small, paddingTop: 2, paddingBottom: space.medium },
});
