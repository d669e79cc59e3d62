import { useTranslation } from 'react-i18next';
import { Choices } from '@/components/ui/Choices';
import { dotted, eventTitle, ladderKind } from '@/lib/labels';
import type { ScreenProps } from '@/lib/routes';
import { Standings } from '../components/Standings';
import { WithLadder } from '../components/WithLadder';
import { chooseMyLadder } from '../filters';

export function StandingsScreen({ route }: ScreenProps<'Standings'>) {
  const { t } = useTranslation();
  const ladderId = route.params?.ladderId;
  return (
    <WithLadder ladderId={ladderId}>
      {(ladder, joined) => (
        <Standings
          ladder={ladder}
          switcher={
            !ladderId &&
            joined.length > 1 && (
              <Choices
                scrolls
                label={t('ladders.standings.switch')}
                options={joined.map((each) => ({
                  value: each.id,
                  label: dotted(eventTitle(each), ladderKind(each)),
                }))}
                value={ladder.id}
                onChange={chooseMyLadder}
              />
            )
          }
        />
      )}
    </WithLadder>
  );
}
