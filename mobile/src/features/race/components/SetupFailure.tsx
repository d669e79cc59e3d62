import type { SetupProblem } from '@erg/core/monitor/raceState';
import { useTranslation } from 'react-i18next';
import { ShareRecording } from '@/components/shared/ShareRecording';
import { Button } from '@/components/ui/Button';
import { Placard } from '@/components/ui/Placard';
import { Screen } from '@/components/ui/Screen';
import { eventTitle } from '@/lib/labels';
import { connectParamsOf } from '@/lib/racePurpose';
import { useNavigator } from '@/lib/useNavigator';
import { retryRace } from '@/services/races/runner';
import { useRaceState, type RaceOutline } from '../hooks';
import { RaceBar } from './RaceBar';

const TRANSPORT_WORDING = {
  bluetoothOff: 'bluetooth',
  permissionDenied: 'bluetooth',
  locationOff: 'bluetooth',
  unsupported: 'bluetooth',
  cancelled: 'unreachable',
  connectFailed: 'unreachable',
  operationFailed: 'unreachable',
  disconnected: 'linkLost',
  missing: 'tooOld',
} as const;

const wordingOf = (problem: SetupProblem) =>
  problem.cause === 'transport' ? TRANSPORT_WORDING[problem.failure] : problem.cause;

export function SetupFailure({ race }: { race: RaceOutline }) {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const problem = useRaceState((state) => (state.phase === 'failed' ? state.problem : null));
  if (!problem) return null;

  const wording = wordingOf(problem);
  const isWrongMachine = problem.cause === 'wrongMachine';
  const advice = t(`race.failed.${wording}.advice`, {
    event: eventTitle(race.purpose.event),
    found: t(`race.failed.wrongMachine.found.${(isWrongMachine && problem.found) || 'other'}`),
  });
  return (
    <Screen
      footer={
        <>
          {!isWrongMachine && <Button label={t('common.retry')} onPress={retryRace} />}
          <Button
            kind={isWrongMachine ? 'primary' : 'plain'}
            label={t('race.failed.otherMonitor')}
            onPress={() => navigator.popTo('ConnectMonitor', connectParamsOf(race.purpose))}
          />
        </>
      }
    >
      <RaceBar race={race} />
      <Placard
        icon="alert-circle-outline"
        title={t(`race.failed.${wording}.title`)}
        hint={advice}
      />
      <ShareRecording race={{ id: race.resultId, accountId: race.accountId }} />
    </Screen>
  );
}
