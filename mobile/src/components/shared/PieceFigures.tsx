import type { Machine } from '@erg/core/race/event';
import { formatTime } from '@erg/core/race/format';
import { averagePaceSec } from '@erg/core/race/power';
import type { Figures } from '@erg/core/race/verdict';
import { useTranslation } from 'react-i18next';
import { FigureStrip } from '@/components/ui/FigureStrip';
import { Stack } from '@/components/ui/Stack';
import { paceLabel } from '@/lib/labels';

export function PieceFigures({ figures, machine }: { figures: Figures; machine: Machine }) {
  const { t } = useTranslation();
  const { elapsedSec, distanceM, avgWatts, avgRate } = figures;
  const paceSec = averagePaceSec(machine, distanceM, elapsedSec);
  return (
    <Stack gap="medium">
      <FigureStrip
        figures={[
          { label: t('diagnostics.figure.time'), value: formatTime(elapsedSec) },
          { label: t('diagnostics.figure.metres'), value: String(distanceM) },
        ]}
      />
      <FigureStrip
        figures={[
          { label: paceLabel(machine), value: paceSec === null ? null : formatTime(paceSec) },
          { label: t('diagnostics.figure.watts'), value: avgWatts.toFixed(1) },
          { label: t(`diagnostics.figure.rate.${machine}`), value: avgRate.toFixed(0) },
        ]}
      />
    </Stack>
  );
}
