import { useTranslation } from 'react-i18next';
import { Glyph } from '@/components/ui/Glyph';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { hues } from '@/lib/theme';
import { useNavigator } from '@/lib/useNavigator';

const LINKS = {
  competing: [
    { route: 'WeighIn', icon: 'scale', color: hues.row },
    { route: 'MyResults', icon: 'stopwatch', color: hues.ski },
    { route: 'Practice', icon: 'pulse', color: hues.bike },
    { route: 'Gyms', icon: 'people', color: hues.slate },
  ],
  reviewing: [
    { route: 'ReviewQueue', icon: 'checkmark-done', color: hues.row },
    { route: 'DisputeQueue', icon: 'flag', color: hues.bike },
    { route: 'ResultsReview', icon: 'search', color: hues.ski },
  ],
} as const;

export function ProfileLinks({ group }: { group: keyof typeof LINKS }) {
  const { t } = useTranslation();
  const navigator = useNavigator();
  return (
    <Section layout="group" title={t(`profile.${group}`)}>
      {LINKS[group].map(({ route, icon, color }) => (
        <ListRow
          key={route}
          leading={<Glyph name={icon} color={color} />}
          title={t(`profile.links.${route}`)}
          onPress={() => navigator.navigate(route)}
        />
      ))}
    </Section>
  );
}
