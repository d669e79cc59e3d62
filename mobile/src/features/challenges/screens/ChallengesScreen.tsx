import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '@/components/shared/PagedList';
import { PendingUploads } from '@/components/shared/PendingUploads';
import { Placard } from '@/components/ui/Placard';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { useNavigator } from '@/lib/useNavigator';
import type { ChallengeSegment } from '@/services/queries/challenges';
import { ChallengeRow } from '../components/ChallengeRow';
import { useChallengeList } from '../hooks';

const EMPTY_ICONS = {
  incoming: 'shield-checkmark-outline',
  outgoing: 'flash-outline',
  history: 'time-outline',
} as const;

function SegmentList({ segment }: { segment: ChallengeSegment }) {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const toStandings = {
    label: t('challenges.viewStandings'),
    onPress: () => navigator.navigate('Standings'),
  };
  return (
    <PagedList
      query={useChallengeList(segment)}
      keyOf={({ id }) => id}
      renderRow={(challenge) => <ChallengeRow challenge={challenge} />}
      header={<PendingUploads />}
      empty={
        <Placard
          icon={EMPTY_ICONS[segment]}
          {...t(`challenges.empty.${segment}`, { returnObjects: true })}
          action={segment === 'outgoing' ? toStandings : undefined}
        />
      }
    />
  );
}

function useOpenSegment(value: 'incoming' | 'outgoing') {
  const { t } = useTranslation();
  const total = useChallengeList(value).data?.pages[0]?.items.length;
  const label = t(`challenges.segment.${value}`);
  return { value, label: total ? t('challenges.counted', { label, total }) : label };
}

export function ChallengesScreen() {
  const { t } = useTranslation();
  const [segment, setSegment] = useState<ChallengeSegment>('incoming');
  const options = [
    useOpenSegment('incoming'),
    useOpenSegment('outgoing'),
    { value: 'history', label: t('challenges.segment.history') } as const,
  ];
  return (
    <Screen title={t('common.tabs.Challenges')} scrolls={false}>
      <Segments
        label={t('challenges.segments')}
        options={options}
        value={segment}
        onChange={setSegment}
      />
      <SegmentList key={segment} segment={segment} />
    </Screen>
  );
}
