import { formatScore } from '@erg/core/race/format';
import { useTranslation } from 'react-i18next';
import { Stack } from '@/components/ui/Stack';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { dotted, percentText } from '@/lib/labels';
import { STANDING_LOOKS, standingOnServer } from '@/lib/resultStanding';
import type { Schemas } from '@/types/api';
import { FlagsNotice } from './FlagsNotice';
import { PieceFigures } from './PieceFigures';

interface Props {
  result: Schemas['JudgedResult'];
  ladder: Schemas['LadderSummary'];
}

/** A piece as a reviewer or gym admin may see it. */
export function JudgedPiece({ result, ladder }: Props) {
  const { t } = useTranslation();
  const { score, figures, stream } = result;
  const standing = standingOnServer(result);
  return (
    <Stack gap="medium">
      <Stack row style={{ flexWrap: 'wrap', justifyContent: 'space-between' }}>
        <Text preset="figureLarge">
          {score === null ? t('common.missing') : formatScore(score, ladder.scoreUnit)}
        </Text>
        <Tag
          label={t(`diagnostics.standing.${standing}.short`)}
          tone={STANDING_LOOKS[standing].tone}
        />
      </Stack>
      <FlagsNotice flags={result.flags} />
      {figures && <PieceFigures figures={figures} machine={ladder.machine} />}
      <Text preset="note" tone="secondary">
        {stream
          ? dotted(
              t('diagnostics.stream.summary', {
                samples: stream.sampleCount,
                dropped: percentText(stream.droppedPct),
              }),
              stream.longestGapSec !== null &&
                t('diagnostics.stream.longestGap', { seconds: stream.longestGapSec }),
            )
          : t('diagnostics.figuresHidden')}
      </Text>
    </Stack>
  );
}
