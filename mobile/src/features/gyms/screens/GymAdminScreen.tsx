import { useTranslation } from 'react-i18next';
import { Loaded } from '@/components/shared/Loaded';
import { Button } from '@/components/ui/Button';
import { Glyph } from '@/components/ui/Glyph';
import { ListRow } from '@/components/ui/ListRow';
import { Placard } from '@/components/ui/Placard';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { ScreenProps } from '@/lib/routes';
import { hues } from '@/lib/theme';
import { useNavigator } from '@/lib/useNavigator';
import { useMyGyms } from '@/services/queries/gyms';
import { refreshReads } from '@/services/queries/queryClient';
import { GymLadders } from '../components/GymLadders';
import { InviteCard } from '../components/InviteCard';
import { Roster } from '../components/Roster';

const QUEUES = [
  { screen: 'ReviewQueue', icon: 'scale', color: hues.row },
  { screen: 'DisputeQueue', icon: 'flag', color: hues.bike },
  { screen: 'ResultsReview', icon: 'pulse', color: hues.ski },
] as const;

export function GymAdminScreen({ route }: ScreenProps<'GymAdmin'>) {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { gymId } = route.params;
  const myGyms = useMyGyms();
  const gym = myGyms.data?.find(({ id, myRole }) => id === gymId && myRole === 'admin');
  const footer = gym && (
    <Button
      label={t('gyms.ladder.title')}
      onPress={() => navigator.navigate('GymLadderCreate', { gymId })}
    />
  );
  return (
    <Screen refresh={refreshReads} footer={footer}>
      <Loaded query={myGyms}>
        {() =>
          gym?.inviteCode ? (
            <>
              <Text role="heading" preset="title">
                {gym.name}
              </Text>
              <InviteCard gym={gym} code={gym.inviteCode} />
              <Section layout="group">
                {QUEUES.map(({ screen, icon, color }) => (
                  <ListRow
                    key={screen}
                    title={t(`gyms.admin.${screen}`)}
                    leading={<Glyph name={icon} color={color} />}
                    onPress={() => navigator.navigate(screen, { gymId })}
                  />
                ))}
              </Section>
              <GymLadders gymId={gymId} title={t('gyms.admin.ladders')} />
              <Roster gym={gym} />
            </>
          ) : (
            <Placard
              icon="lock-closed-outline"
              title={t('gyms.admin.notAdmin')}
              hint={t('gyms.admin.notAdminHint')}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
