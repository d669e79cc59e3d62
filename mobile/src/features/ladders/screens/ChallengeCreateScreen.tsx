import { useTranslation } from 'react-i18next';
import { FaceOff } from '@/components/shared/FaceOff';
import { NotLoaded } from '@/components/shared/Loaded';
import { WeighInNotice } from '@/components/shared/WeighInNotice';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Placard } from '@/components/ui/Placard';
import { Screen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/lib/routes';
import { useNavigator } from '@/lib/useNavigator';
import type { Schemas } from '@/types/api';
import { ChallengeTerms } from '../components/ChallengeTerms';
import { WithLadder } from '../components/WithLadder';
import { useChallenging, useRivals } from '../hooks';
import { blockText, scoreText } from '../wording';

function Proposal({ ladder, entryId }: { ladder: Schemas['Ladder']; entryId: string }) {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const query = useRivals(ladder);
  const challenging = useChallenging(ladder.id, entryId);
  const rowOf = (id?: string) => query.data?.rows.find((row) => row.entryId === id);
  const own = rowOf(ladder.myEntry?.id);
  const target = rowOf(entryId);
  const reach = query.data?.inReach.find((rival) => rival.entryId === entryId);
  if (!own || !target || !reach) {
    const back = () => navigator.popTo('Standings', { ladderId: ladder.id });
    return (
      <Screen>
        {query.data ? (
          <Placard
            icon="swap-vertical-outline"
            {...t('ladders.create.gone', { returnObjects: true })}
            action={{ label: t('ladders.create.back'), onPress: back }}
          />
        ) : (
          <NotLoaded query={query} />
        )}
      </Screen>
    );
  }

  const obstacle = blockText(reach);
  const contender = (row: Schemas['RankedEntry']) => ({
    name: row.name,
    place: t('ladders.standings.rank', { rank: row.rank }),
    score: scoreText(row.score, ladder),
    remark: t('ladders.create.best'),
  });
  const send = () =>
    challenging.mutate(undefined, {
      onSuccess: ({ id }) => navigator.replace('ChallengeDetail', { challengeId: id }),
    });
  return (
    <Screen
      footer={
        <Button
          label={t('ladders.create.send')}
          isBusy={challenging.isPending}
          disabled={obstacle !== null}
          onPress={send}
        />
      }
    >
      {obstacle && <Notice tone="warning" message={obstacle} />}
      <WeighInNotice ladder={ladder} />
      <FaceOff
        ladder={ladder}
        mySide="challenger"
        challenger={contender(own)}
        target={contender(target)}
      />
      <ChallengeTerms ownRank={own.rank} targetRank={target.rank} now={query.dataUpdatedAt} />
    </Screen>
  );
}

export function ChallengeCreateScreen({ route }: ScreenProps<'ChallengeCreate'>) {
  const { ladderId, entryId } = route.params;
  return (
    <WithLadder ladderId={ladderId}>
      {(ladder) => <Proposal ladder={ladder} entryId={entryId} />}
    </WithLadder>
  );
}
