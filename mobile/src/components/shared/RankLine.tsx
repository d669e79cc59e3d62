import type { AgeGroup } from '@erg/core/ladder/ageGroup';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { dotted } from '@/lib/labels';
import { hues, radius, space, themedSheet } from '@/lib/theme';

interface RankLineProps {
  name: string;
  ageGroup: AgeGroup | null;
  rank: number | null;
  /** Already formatted. */
  score: string | null;
  isMe?: boolean;
  /** A word after the age group, such as "In reach". */
  remark?: string;
}

// The widest digit, so that ranks of one length take the same room.
const DIGIT_WIDTH = 10.5;
const ROOM_FOR_AVATAR = 360;

/** One line of a leaderboard, as every viewer sees it. */
export function RankLine({ rank, name, ageGroup, score, isMe = false, remark }: RankLineProps) {
  const { t } = useTranslation();
  const styles = useSheet();
  const { width, fontScale } = useWindowDimensions();
  const minWidth = Math.max(28, String(rank ?? '').length * DIGIT_WIDTH * fontScale);
  const tone = isMe ? 'accent' : 'text';
  const medal = rank === null ? undefined : hues.medals[rank - 1];
  const aside = dotted(isMe && t('common.you'), remark);
  return (
    <View style={[styles.line, isMe && styles.mine]}>
      <View style={[styles.rank, { minWidth, backgroundColor: medal }]}>
        <Text preset="strong" tone={tone} style={medal && styles.onMedal}>
          {rank ?? t('common.missing')}
        </Text>
      </View>
      {width / fontScale >= ROOM_FOR_AVATAR && <Avatar name={name} isMe={isMe} />}
      <View style={styles.words}>
        <Text preset="strong" tone={tone} numberOfLines={2}>
          {name}
        </Text>
        <Text preset="note" tone="secondary">
          {t(ageGroup ? `common.ageGroup.${ageGroup}` : 'common.missing')}
          {aside && (
            <Text preset="label" tone="accent">
              {` · ${aside}`}
            </Text>
          )}
        </Text>
      </View>
      <Text preset="figureSmall" tone={score ? tone : 'secondary'}>
        {score ?? t('common.missing')}
      </Text>
    </View>
  );
}

const useSheet = themedSheet((palette) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 9,
    paddingHorizontal: space.small,
    borderRadius: radius.small,
  },
  mine: { backgroundColor: palette.accentWash },
  rank: {
    minHeight: 28,
    borderRadius: radius.capsule,
    alignItems: 'center',
    justifyContent: 'center',
  },
  onMedal: { color: hues.onMedal },
  words: { flex: 1 },
}));
