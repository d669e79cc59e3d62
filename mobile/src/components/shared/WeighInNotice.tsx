import { weighInNeedOf } from '@erg/core/weight/need';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { momentText } from '@/lib/dates';
import { useNavigator } from '@/lib/useNavigator';
import { countsOn, weighInScopesQuery, type WeighedLadder } from '@/services/queries/weighIns';

interface Props {
  ladder: WeighedLadder;
  /** The last moment at which the piece might be raced. */
  until?: string | Date | null;
}

/** Points out a weigh-in that is missing, waiting or running out, with a way to Weigh-in. */
export function WeighInNotice({ ladder, until }: Props) {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const isWeighed = ladder.type === 'ptw';
  const { data: scopes } = useQuery({ ...weighInScopesQuery, enabled: isWeighed });
  const scope = scopes?.find(({ gym }) => gym?.id === ladder.gym?.id);
  if (!isWeighed || !scopes || !scope) return null;

  const isWaiting = scopes.some((other) => other.isWaiting && countsOn(ladder, other));
  const need = weighInNeedOf({ validUntil: scope.validUntil, isWaiting }, new Date(), until);
  if (!need) return null;
  const time = scope.validUntil ? momentText(scope.validUntil) : '';
  return (
    <Notice
      tone="warning"
      icon="scale-outline"
      title={t(`weighIn.need.${need}.title`)}
      message={t(`weighIn.need.${need}.message`, { time })}
      action={{
        label: t(isWaiting ? 'weighIn.need.see' : 'weighIn.need.start'),
        onPress: () => navigator.navigate('WeighIn', ladder.gym ? { gymId: ladder.gym.id } : {}),
      }}
    />
  );
}
