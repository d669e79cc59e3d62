import { gapsOf } from '@erg/core/race/analysis';
import { formatClock } from '@erg/core/race/format';
import type { Piece } from '@erg/core/race/piece';
import type { Verdict } from '@erg/core/race/verdict';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FigureStrip } from '@/components/ui/FigureStrip';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { percentText } from '@/lib/labels';
import { space } from '@/lib/theme';
import { measureText } from '../measureText';

const GAPS_AT_FIRST = 5;

export function StreamSection({ piece, verdict }: { piece: Piece; verdict: Verdict }) {
  const { t } = useTranslation();
  const gaps = useMemo(() => gapsOf(piece), [piece]);
  const [showsAll, setShowsAll] = useState(false);
  // A gap that fails the piece is never folded away.
  const shown = gaps.filter((gap, index) => showsAll || index < GAPS_AT_FIRST || gap.isTooLong);
  return (
    <Section title={t('diagnostics.stream.title')}>
      <View style={{ paddingVertical: space.medium }}>
        <FigureStrip
          figures={[
            { label: t('diagnostics.stream.samples'), value: String(verdict.sampleCount) },
            { label: t('diagnostics.stream.dropped'), value: percentText(verdict.droppedPct) },
            { label: t('diagnostics.stream.gaps'), value: String(gaps.length) },
          ]}
        />
      </View>
      {shown.map((gap) => (
        <ListRow
          key={gap.fromSec}
          title={t('diagnostics.stream.gapAt', { time: formatClock(gap.fromSec) })}
          subline={t('diagnostics.stream.missed', { count: gap.missed })}
          tone={gap.isTooLong ? 'danger' : 'text'}
          trailing={measureText(gap.durationSec, 'seconds')}
        />
      ))}
      {shown.length < gaps.length && (
        <Button
          kind="plain"
          label={t('diagnostics.stream.allGaps', { count: gaps.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
      <ListRow
        title={t('diagnostics.stream.serial')}
        trailing={piece.serial ?? t('common.missing')}
      />
      <ListRow
        title={t('diagnostics.stream.firmware')}
        trailing={piece.firmware ?? t('common.missing')}
      />
    </Section>
  );
}
