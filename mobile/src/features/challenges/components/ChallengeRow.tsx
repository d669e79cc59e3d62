import { otherSide } from '@erg/core/ladder/states';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Stack } from '@/components/ui/Stack';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { dayText, momentText } from '@/lib/dates';
import { dotted, eventTitle, ladderKind } from '@/lib/labels';
import { space } from '@/lib/theme';
import { useNavigator } from '@/lib/useNavigator';
import type { Schemas } from '@/types/api';
import { useTurn } from '../hooks';
import { fortuneOf, STATE_TONES } from '../phase';

export function ChallengeRow({ challenge }: { challenge: Schemas['Challenge'] }) {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { id, ladder, state, mySide, timeline } = challenge;
  const { name } = challenge[otherSide(mySide)];
  const turn = useTurn(challenge);
  const fortune = fortuneOf(challenge);
  const lastStep = timeline.at(-1);
  const isStressed = turn ? turn.isMine : fortune === 'won';
  return (
    <Touchable
      style={styles.row}
      onPress={() => navigator.navigate('ChallengeDetail', { challengeId: id })}
    >
      <Avatar name={name} size={40} />
      <Stack grow style={styles.words}>
        <Stack row>
          <Text preset="strong" numberOfLines={2} style={styles.name}>
            {name}
          </Text>
          <Tag label={t(`challenges.state.${state}`)} tone={STATE_TONES[state]} />
        </Stack>
        <Text preset="note" tone="secondary">
          {dotted(eventTitle(ladder), ladderKind(ladder))}
        </Text>
        <Text preset="label" tone={isStressed ? 'accent' : 'secondary'}>
          {turn
            ? t(`challenges.deadline.${turn.kind}`, { time: momentText(turn.due) })
            : dotted(t(`challenges.headline.${fortune}`), lastStep && dayText(lastStep.at))}
        </Text>
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.medium, paddingVertical: 13 },
  words: { gap: 2 },
  name: { flex: 1 },
});
