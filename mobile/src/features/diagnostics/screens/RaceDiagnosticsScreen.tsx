import { useTranslation } from 'react-i18next';
import { FlagsNotice } from '@/components/shared/FlagsNotice';
import { NotLoaded } from '@/components/shared/Loaded';
import { Screen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/lib/routes';
import { ChecksSection } from '../components/ChecksSection';
import { NextStep } from '../components/NextStep';
import { PieceChart } from '../components/PieceChart';
import { RecordingSection } from '../components/RecordingSection';
import { ScoreSection } from '../components/ScoreSection';
import { SplitsTable } from '../components/SplitsTable';
import { StreamSection } from '../components/StreamSection';
import { UploadNotice } from '../components/UploadNotice';
import { VerdictBanner } from '../components/VerdictBanner';
import { useDiagnostics } from '../hooks';

export function RaceDiagnosticsScreen({ route }: ScreenProps<'RaceDiagnostics'>) {
  const { t } = useTranslation();
  const { report, stored, piece, onServer, onDevice } = useDiagnostics(route.params.resultId);
  if (!report) {
    return (
      <Screen>
        <NotLoaded query={onServer} />
      </Screen>
    );
  }
  const { verdict, purpose } = report;
  return (
    <Screen footer={<NextStep report={report} />}>
      <VerdictBanner report={report} />
      {stored && <UploadNotice race={stored} />}
      <ScoreSection report={report} />
      <FlagsNotice
        flags={verdict.flags}
        note={verdict.status === 'valid' ? t('diagnostics.flagsNote') : undefined}
      />
      <ChecksSection checks={verdict.checks} serial={piece?.serial} />
      {piece ? (
        <>
          <PieceChart piece={piece} machine={purpose.event.machine} />
          <SplitsTable piece={piece} event={purpose.event} />
          <StreamSection piece={piece} verdict={verdict} />
        </>
      ) : (
        <NotLoaded query={onDevice} />
      )}
      {stored && <RecordingSection race={stored} />}
    </Screen>
  );
}
