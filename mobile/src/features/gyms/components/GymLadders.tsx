import { useTranslation } from 'react-i18next';
import { NotLoaded } from '@/components/shared/Loaded';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { dotted, eventTitle } from '@/lib/labels';
import { useNavigator } from '@/lib/useNavigator';
import { useLadders } from '@/services/queries/ladders';

export function GymLadders({ gymId, title }: { gymId: string; title?: string }) {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const all = useLadders();
  if (!all.data) return <NotLoaded query={all} />;
  const ladders = all.data.filter(({ gym }) => gym?.id === gymId);
  return (
    <Section title={title} footer={ladders.length === 0 ? t('gyms.noLadders') : undefined}>
      {ladders.map((ladder) => (
        <ListRow
          key={ladder.id}
          title={eventTitle(ladder)}
          subline={dotted(
            t(`common.ladderType.${ladder.type}`),
            t('gyms.entrants', { count: ladder.entryCount }),
          )}
          onPress={() => navigator.navigate('Standings', { ladderId: ladder.id })}
        />
      ))}
    </Section>
  );
}
