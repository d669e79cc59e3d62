import { useTranslation } from 'react-i18next';
import { Loaded } from '@/components/shared/Loaded';
import { Button } from '@/components/ui/Button';
import { Placard } from '@/components/ui/Placard';
import { Screen } from '@/components/ui/Screen';
import { useNavigator } from '@/lib/useNavigator';
import { useMyGyms } from '@/services/queries/gyms';
import { refreshReads } from '@/services/queries/queryClient';
import { MembershipCard } from '../components/MembershipCard';

export function MyGymsScreen() {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const myGyms = useMyGyms();
  const footer = (
    <>
      <Button label={t('gyms.join.title')} onPress={() => navigator.navigate('JoinByCode')} />
      <Button
        kind="plain"
        label={t('gyms.create.title')}
        onPress={() => navigator.navigate('GymCreate')}
      />
    </>
  );
  return (
    <Screen refresh={refreshReads} footer={footer}>
      <Loaded query={myGyms}>
        {(gyms) =>
          gyms.length > 0 ? (
            gyms.map((gym) => <MembershipCard key={gym.id} gym={gym} />)
          ) : (
            <Placard icon="people-outline" title={t('gyms.empty')} hint={t('gyms.emptyHint')} />
          )
        }
      </Loaded>
    </Screen>
  );
}
