import { useTranslation } from 'react-i18next';
import { Placard } from '@/components/ui/Placard';
import { Screen } from '@/components/ui/Screen';
import { useNavigator } from '@/lib/useNavigator';
import { useVerifiedWeightKg } from '@/services/queries/weighIns';
import { LivePanel } from '../components/LivePanel';
import { ReadyView } from '../components/ReadyView';
import { SetupFailure } from '../components/SetupFailure';
import { SetupSteps } from '../components/SetupSteps';
import { useRaceExit, useRaceOutline, type RaceOutline } from '../hooks';

function NoRace() {
  const { t } = useTranslation();
  const navigator = useNavigator();
  return (
    <Screen>
      <Placard
        icon="stopwatch-outline"
        title={t('race.none.title')}
        hint={t('race.none.hint')}
        action={{
          label: t('diagnostics.results.title'),
          onPress: () => navigator.replace('MyResults'),
        }}
      />
    </Screen>
  );
}

function RaceInPhase({ race }: { race: RaceOutline }) {
  // Read here, from the first phase on, so that it stays if the network goes during the piece.
  const weightKg = useVerifiedWeightKg(race.purpose.ladder);
  useRaceExit(race);
  switch (race.phase) {
    case 'connecting':
    case 'programming':
      return <SetupSteps race={race} />;
    case 'failed':
      return <SetupFailure race={race} />;
    case 'ready':
      return <ReadyView race={race} />;
    case 'racing':
    case 'finishing':
    case 'ended':
      return <LivePanel race={race} weightKg={weightKg} />;
    case 'cancelled':
      return <NoRace />;
  }
}

export function RaceScreen() {
  const race = useRaceOutline();
  return race ? <RaceInPhase race={race} /> : <NoRace />;
}
