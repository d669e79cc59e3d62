import { formatScore } from '@erg/core/race/format';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PieceFigures } from '@/components/shared/PieceFigures';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { momentText } from '@/lib/dates';
import { dotted, eventTitle } from '@/lib/labels';
import { purposeText } from '@/lib/racePurpose';
import { headlineOf } from '@/lib/resultStanding';
import type { Report } from '../report';

/** The sum behind a W/kg score, or why there is none to show yet. */
function Sum({ report: { wattsPerKg, weightKg, verdict, standing } }: { report: Report }) {
  const { t } = useTranslation();
  const note = (text: string) => (
    <Text preset="note" tone="secondary" centered>
      {text}
    </Text>
  );
  if (standing === 'passed') return note(t('diagnostics.scoreAfterUpload'));
  if (standing !== 'counted') return null;
  if (wattsPerKg === null) return note(t('diagnostics.scoreOffline'));
  if (weightKg === null) return note(t('diagnostics.weighInDeleted'));
  return (
    <>
      <Text preset="figureSmall" centered style={styles.sum}>
        {t('diagnostics.sum', {
          watts: verdict.avgWatts.toFixed(1),
          kg: weightKg.toFixed(1),
          score: formatScore(wattsPerKg, 'wkg'),
        })}
      </Text>
      {note(t('diagnostics.sumNote'))}
    </>
  );
}

export function ScoreSection({ report }: { report: Report }) {
  const { purpose, verdict, wattsPerKg, startedAt } = report;
  return (
    <Stack gap="gutter">
      <Stack gap="tight">
        <Text preset="strong" centered>
          {eventTitle(purpose.event)}
        </Text>
        <Text preset="note" tone="secondary" centered>
          {dotted(purposeText(purpose), momentText(startedAt))}
        </Text>
        <Text preset="figureHuge" centered numberOfLines={1} adjustsFontSizeToFit>
          {headlineOf(purpose.event, verdict, wattsPerKg)}
        </Text>
        {purpose.ladder?.type === 'ptw' && <Sum report={report} />}
      </Stack>
      <PieceFigures figures={verdict} machine={purpose.event.machine} />
    </Stack>
  );
}

const styles = StyleSheet.create({ sum: { fontSize: 15 } });
