import { useTranslation } from 'react-i18next';
import { Loaded } from '@/components/shared/Loaded';
import { Placard } from '@/components/ui/Placard';
import { Screen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/lib/routes';
import { useNavigator } from '@/lib/useNavigator';
import { useChallenge } from '@/services/queries/challenges';
import { useLadders } from '@/services/queries/ladders';
import { briefChallenge, briefPractice, briefTimeTrial, type Briefing } from '../briefing';
import { Pairing } from '../components/Pairing';

function Briefed({ briefing }: { briefing: Briefing }) {
  const { t } = useTranslation();
  const navigator = useNavigator();
  if (!('closed' in briefing)) return <Pairing briefing={briefing} />;
  return (
    <Placard
      icon="flag-outline"
      title={t('connect.closed.title')}
      hint={t(`connect.closed.${briefing.closed}`)}
      action={{ label: t('connect.closed.back'), onPress: () => navigator.goBack() }}
    />
  );
}

function ForChallenge({ challengeId }: { challengeId: string }) {
  return (
    <Loaded query={useChallenge(challengeId)}>
      {(challenge) => <Briefed briefing={briefChallenge(challenge)} />}
    </Loaded>
  );
}

function ForTimeTrial({ ladderId }: { ladderId: string }) {
  return (
    <Loaded query={useLadders()}>
      {(ladders) => (
        <Briefed briefing={briefTimeTrial(ladders.find(({ id }) => id === ladderId))} />
      )}
    </Loaded>
  );
}

function Content({ route: { params } }: ScreenProps<'ConnectMonitor'>) {
  // An address typed without its query gives no parameters at all.
  if (params && 'challengeId' in params) return <ForChallenge {...params} />;
  if (params && 'ladderId' in params) return <ForTimeTrial {...params} />;
  return <Briefed briefing={briefPractice(params)} />;
}

export function ConnectMonitorScreen({ route }: ScreenProps<'ConnectMonitor'>) {
  return (
    <Screen>
      <Content route={route} />
    </Screen>
  );
}
