import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Stack } from '@/components/ui/Stack';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { momentText } from '@/lib/dates';
import type { Schemas } from '@/types/api';
import { useTurn } from '../hooks';
import { causeOf, fortuneOf, STATE_TONES } from '../phase';

export function ChallengeStatus({ challenge }: { challenge: Schemas['Challenge'] }) {
  const { t } = useTranslation();
  const { state } = challenge;
  const turn = useTurn(challenge);
  return (
    <Stack gap="tight">
      <Stack row>
        <Text role="heading" preset="title" style={styles.headline}>
          {t(`challenges.headline.${turn?.kind ?? fortuneOf(challenge)}`)}
        </Text>
        <Tag label={t(`challenges.state.${state}`)} tone={STATE_TONES[state]} />
      </Stack>
      {turn && (
        <Text preset="row" tone={turn.isMine ? 'accent' : 'text'}>
          {t(`challenges.deadline.${turn.kind}`, { time: momentText(turn.due) })}
        </Text>
      )}
      <Text tone="secondary">
        {t(`challenges.explanation.${turn?.kind ?? causeOf(challenge)}`)}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ headline: { flex: 1 } });
