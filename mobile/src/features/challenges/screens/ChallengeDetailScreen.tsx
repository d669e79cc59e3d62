import { isOpen } from '@erg/core/ladder/states';
import type { Side } from '@erg/core/ladder/vocabulary';
import { formatScore } from '@erg/core/race/format';
import { useTranslation } from 'react-i18next';
import { FaceOff, type Contender } from '@/components/shared/FaceOff';
import { Loaded } from '@/components/shared/Loaded';
import { PendingUploads } from '@/components/shared/PendingUploads';
import { WeighInNotice } from '@/components/shared/WeighInNotice';
import { Screen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/lib/routes';
import type { Schemas } from '@/types/api';
import { ChallengeActions } from '../components/ChallengeActions';
import { ChallengeStatus } from '../components/ChallengeStatus';
import { DisputePanel } from '../components/DisputePanel';
import { Pieces } from '../components/Pieces';
import { Timeline } from '../components/Timeline';
import { useLiveChallenge, useTurn } from '../hooks';

function Details({ challenge }: { challenge: Schemas['Challenge'] }) {
  const { t } = useTranslation();
  const { id, ladder, state, mySide, winner, raceBy } = challenge;
  const turn = useTurn(challenge);
  const contender = (side: Side): Contender => {
    const { name, rank, hasRaced, result } = challenge[side];
    const score = result?.score ?? null;
    const absence = t(isOpen(state) ? 'challenges.notRaced' : 'challenges.noPiece');
    const isQueued = side === mySide && turn?.kind === 'toUpload';
    const progress = hasRaced || isQueued ? t('challenges.raced') : absence;
    return {
      name,
      place: t(isOpen(state) ? 'ladders.standings.rank' : 'challenges.formerRank', { rank }),
      score: score === null ? null : formatScore(score, ladder.scoreUnit),
      remark: result ? undefined : progress,
    };
  };
  return (
    <>
      <ChallengeStatus challenge={challenge} />
      <PendingUploads challengeId={id} />
      {turn && !challenge[mySide].hasRaced && (
        <WeighInNotice ladder={ladder} until={raceBy ?? undefined} />
      )}
      <FaceOff
        ladder={ladder}
        mySide={mySide}
        winner={winner}
        challenger={contender('challenger')}
        target={contender('target')}
      />
      <DisputePanel challenge={challenge} />
      <Pieces challenge={challenge} />
      <Timeline challenge={challenge} />
    </>
  );
}

export function ChallengeDetailScreen({ route }: ScreenProps<'ChallengeDetail'>) {
  const query = useLiveChallenge(route.params.challengeId);
  return (
    <Screen
      refresh={query.refetch}
      footer={query.data && <ChallengeActions key={query.data.id} challenge={query.data} />}
    >
      <Loaded query={query}>
        {(challenge) => <Details key={challenge.id} challenge={challenge} />}
      </Loaded>
    </Screen>
  );
}
