import type { Side } from '@erg/core/ladder/vocabulary';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Stack } from '@/components/ui/Stack';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { dotted, eventTitle, ladderKind } from '@/lib/labels';
import { space } from '@/lib/theme';
import type { Schemas } from '@/types/api';

export interface Contender {
  name: string;
  /** Already worded, as in "Rank 5". */
  place: string;
  /** Already formatted. */
  score: string | null;
  /** Under the score, or in its place. */
  remark?: string;
}

interface Props extends Record<Side, Contender> {
  ladder: Schemas['LadderSummary'];
  mySide: Side;
  winner?: Side | null;
}

function Corner({ side, ...props }: Props & { side: Side }) {
  const { t } = useTranslation();
  const { name, place, score, remark } = props[side];
  const isMe = side === props.mySide;
  return (
    <View role="group" accessible style={styles.corner}>
      <Avatar name={name} size={52} isMe={isMe} />
      <View style={styles.who}>
        <Text preset="strong" tone={isMe ? 'accent' : 'text'} centered>
          {name}
        </Text>
        <Text preset="note" tone="secondary" centered>
          {dotted(isMe && t('common.you'), place)}
        </Text>
      </View>
      {(props.challenger.score ?? props.target.score) && (
        <Text preset="figure" tone={score ? 'text' : 'secondary'} centered>
          {score ?? t('common.missing')}
        </Text>
      )}
      <View style={styles.remark}>
        {side === props.winner ? (
          <Tag label={t('challenges.winner')} />
        ) : (
          <Text preset="overline" tone="secondary" centered>
            {remark}
          </Text>
        )}
      </View>
    </View>
  );
}

/** The event of a challenge over its two sides, the challenger at the left. */
export function FaceOff(props: Props) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View>
        <Text role="heading" preset="title" centered>
          {eventTitle(props.ladder)}
        </Text>
        <Text preset="note" tone="secondary" centered>
          {ladderKind(props.ladder)}
        </Text>
      </View>
      <Stack row gap="tight" style={styles.sides}>
        <Corner {...props} side="challenger" />
        <Text preset="overline" tone="secondary" style={styles.versus}>
          {t('challenges.versus')}
        </Text>
        <Corner {...props} side="target" />
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.gutter },
  sides: { alignItems: 'stretch' },
  corner: { flex: 1, alignItems: 'center', gap: 6 },
  who: { flexGrow: 1, alignSelf: 'stretch' },
  remark: { minHeight: 22, justifyContent: 'center' },
  versus: { marginTop: 18 },
});
