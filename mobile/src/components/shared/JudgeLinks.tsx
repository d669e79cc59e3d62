import { useTranslation } from 'react-i18next';
import { Glyph } from '@/components/ui/Glyph';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { hues } from '@/lib/theme';
import { useNavigator } from '@/lib/useNavigator';
import { WaitingTag } from './WaitingTag';

const LINKS = [
  { route: 'ReviewQueue', kind: 'weighIns', icon: 'scale', color: hues.row },
  { route: 'DisputeQueue', kind: 'disputes', icon: 'flag', color: hues.bike },
  { route: 'ResultsReview', kind: 'results', icon: 'pulse', color: hues.ski },
] as const;

/** The way to a gym's review work, or without `gymId` to the platform's. */
export function JudgeLinks({ title, gymId }: { title?: string; gymId?: string }) {
  const { t } = useTranslation();
  const navigator = useNavigator();
  return (
    <Section layout="group" title={title}>
      {LINKS.map(({ route, kind, icon, color }) => (
        <ListRow
          key={route}
          title={t(`review.links.${kind}`)}
          leading={<Glyph name={icon} color={color} />}
          trailing={
            <WaitingTag
              inQueue={(queue) => queue.kind === kind && queue.gymId === (gymId ?? null)}
            />
          }
          onPress={() => navigator.navigate(route, gymId ? { gymId } : undefined)}
        />
      ))}
    </Section>
  );
}
