import { useTranslation } from 'react-i18next';
import { JudgeLinks } from '@/components/shared/JudgeLinks';
import { Loaded } from '@/components/shared/Loaded';
import { Button } from '@/components/ui/Button';
import { Placard } from '@/components/ui/Placard';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { ScreenProps } from '@/lib/routes';
import { useNavigator } from '@/lib/useNavigator';
import { useMyGyms } from '@/services/queries/gyms';
import { GymLadders } from '../components/GymLadders';
import { InviteCard } from '../components/InviteCard';
import { Roster } from '../components/Roster';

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
    <Screen scrolls={false} footer={footer}>
      <Loaded query={myGyms}>
        {() =>
          gym?.inviteCode ? (
            <Roster gym={gym}>
              <Text role="heading" preset="title">
                {gym.name}
              </Text>
              <InviteCard gym={gym} code={gym.inviteCode} />
              <JudgeLinks gymId={gymId} />
              <GymLadders gymId={gymId} title={t('gyms.admin.ladders')} />
            </Roster>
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
