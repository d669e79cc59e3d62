import { useTranslation } from 'react-i18next';
import { EventPicker } from '@/components/shared/EventPicker';
import { useEventForm } from '@/components/shared/useEventForm';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useNavigator } from '@/lib/useNavigator';

export function PracticeScreen() {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const form = useEventForm();
  const connect = form.handleSubmit((event) => navigator.navigate('ConnectMonitor', event));
  return (
    <Screen
      footer={
        <Button
          icon="bluetooth"
          label={t('race.practice.connect')}
          onPress={() => void connect()}
        />
      }
    >
      <Text tone="secondary">{t('race.practice.intro')}</Text>
      <EventPicker form={form} />
    </Screen>
  );
}
