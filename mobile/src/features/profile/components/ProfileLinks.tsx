import { useTranslation } from 'react-i18next';
import { WaitingTag } from '@/components/shared/WaitingTag';
import { Glyph } from '@/components/ui/Glyph';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { hues } from '@/lib/theme';
import { useNavigator } from '@/lib/useNavigator';

const LINKS = [
  { route: 'WeighIn', icon: 'scale', color: hues.row },
  { route: 'MyResults', icon: 'stopwatch', color: hues.ski },
  { route: 'Practice', icon: 'pulse', color: hues.bike },
  { route: 'Gyms', icon: 'people', color: hues.slate },
] as const;

export function ProfileLinks() {
  const { t } = useTranslation();
  const navigator = useNavigator();
  return (
    <Section layout="group" title={t('profile.competing')}>
      {LINKS.map(({ route, icon, color }) => (
        <ListRow
          key={route}
          leading={<Glyph name={icon} color={color} />}
          title={t(`profile.links.${route}`)}
          trailing={route === 'Gyms' && <WaitingTag inQueue={({ gymId }) => gymId !== null} />}
          onPress={() => navigator.navigate(route)}
        />
      ))}
    </Section>
  );
}
