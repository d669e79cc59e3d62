import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { space, usePalette } from '@/lib/theme';

export function Spinner() {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={usePalette().secondary}
      style={{ flexGrow: 1, padding: space.section }}
    />
  );
}
