import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NotLoaded } from '@/components/shared/Loaded';
import { Placard } from '@/components/ui/Placard';
import { Screen } from '@/components/ui/Screen';
import { useNavigator } from '@/lib/useNavigator';
import type { Schemas } from '@/types/api';
import { useFilters } from '../filters';
import { useLiveLadders } from '../hooks';

type Ladder = Schemas['Ladder'];

interface Props {
  /** Without it, one of the athlete's own ladders. */
  ladderId: string | undefined;
  children: (ladder: Ladder, joined: Ladder[]) => ReactNode;
}

/** Finds a screen's ladder, or fills the screen with why there is none. */
export function WithLadder({ ladderId, children }: Props) {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const query = useLiveLadders();
  const myLadderId = useFilters((filters) => filters.myLadderId);
  const joined = query.data?.filter(({ myEntry }) => myEntry) ?? [];
  const ladder = ladderId
    ? query.data?.find(({ id }) => id === ladderId)
    : (joined.find(({ id }) => id === myLadderId) ?? joined[0]);
  if (ladder) return children(ladder, joined);

  // A copy from before a gym was joined does not have its ladders yet.
  const isKnown = query.data && (!ladderId || (query.isFetchedAfterMount && !query.isError));
  const words = ladderId
    ? t('ladders.standings.gone', { returnObjects: true })
    : { title: t('ladders.standings.noLadder') };
  const browse = () => navigator.popTo('Tabs', { screen: 'Ladders' });
  return (
    <Screen>
      {isKnown ? (
        <Placard
          icon="podium-outline"
          {...words}
          action={{ label: t('ladders.standings.browse'), onPress: browse }}
        />
      ) : (
        <NotLoaded query={query} />
      )}
    </Screen>
  );
}
