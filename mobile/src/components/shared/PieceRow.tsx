import { useTranslation } from 'react-i18next';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { STANDING_LOOKS, type Standing } from '@/lib/resultStanding';
import { useNavigator } from '@/lib/useNavigator';

interface Props {
  resultId: string;
  title: string;
  subline: string;
  headline: string;
  standing: Standing;
  /** Replaces the standing's own icon. */
  icon?: IconName;
}

/** One of the athlete's own pieces in a list. It opens Race diagnostics. */
export function PieceRow({ resultId, title, subline, headline, standing, icon }: Props) {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const look = STANDING_LOOKS[standing];
  return (
    <ListRow
      title={title}
      subline={subline}
      leading={<Icon name={icon ?? look.icon} tone={look.tone} />}
      trailing={
        <Stack gap="tight" style={{ alignItems: 'flex-end', maxWidth: '45%' }}>
          <Text preset="figureSmall">{headline}</Text>
          <Text preset="label" tone={look.tone}>
            {t(`diagnostics.standing.${standing}.short`)}
          </Text>
        </Stack>
      }
      onPress={() => navigator.navigate('RaceDiagnostics', { resultId })}
    />
  );
}
