import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { useNavigator } from '@/lib/useNavigator';
import { askFirst } from '@/store/question';
import type { Schemas } from '@/types/api';
import { useAnswering, useTurn } from '../hooks';

type Props = { challenge: Schemas['Challenge'] };

function AnswerButtons({ challenge }: Props) {
  const { t } = useTranslation();
  const { mutate, isPending, variables } = useAnswering(challenge.id);
  const decline = async () => {
    const question = {
      title: t('challenges.decline.title'),
      message: t('challenges.decline.message', { name: challenge.challenger.name }),
      action: t('challenges.decline.action'),
    };
    if (await askFirst({ ...question, isDestructive: true })) mutate('decline');
  };
  return (
    <>
      <Button
        label={t('challenges.accept')}
        isBusy={isPending && variables === 'accept'}
        disabled={isPending && variables !== 'accept'}
        onPress={() => mutate('accept')}
      />
      <Button
        kind="plainDanger"
        label={t('challenges.decline.label')}
        isBusy={isPending && variables === 'decline'}
        disabled={isPending && variables !== 'decline'}
        onPress={() => void decline()}
      />
    </>
  );
}

export function ChallengeActions({ challenge }: Props) {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const turn = useTurn(challenge)?.kind;
  if (turn === 'toAnswer') return <AnswerButtons challenge={challenge} />;
  return turn === 'toRace' ? (
    <Button
      icon="stopwatch-outline"
      label={t('challenges.race')}
      onPress={() => navigator.navigate('ConnectMonitor', { challengeId: challenge.id })}
    />
  ) : (
    <Button
      kind="soft"
      label={t('challenges.viewStandings')}
      onPress={() => navigator.popTo('Standings', { ladderId: challenge.ladder.id })}
    />
  );
}
