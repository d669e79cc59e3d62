import type { TransportFailure } from '@erg/core/monitor/transport';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Placard } from '@/components/ui/Placard';

const EXPLAINED = ['permissionDenied', 'bluetoothOff', 'locationOff', 'unsupported'] as const;

export function ScanProblem(props: { failure: TransportFailure; onRetry: () => void }) {
  const { t } = useTranslation();
  const key = EXPLAINED.find((failure) => failure === props.failure) ?? 'searchFailed';
  const retry = { label: t('common.retry'), onPress: props.onRetry };
  const actions = {
    permissionDenied: {
      label: t('common.openSettings'),
      onPress: () => void Linking.openSettings(),
    },
    locationOff: retry,
    searchFailed: retry,
    bluetoothOff: undefined,
    unsupported: undefined,
  };
  return (
    <Placard
      icon={key === 'locationOff' ? 'location-outline' : 'bluetooth'}
      title={t(`connect.problem.${key}.title`)}
      hint={t(`connect.problem.${key}.message`)}
      action={actions[key]}
    />
  );
}
