import { useTranslation } from 'react-i18next';
import { Tag } from '@/components/ui/Tag';
import type { Schemas } from '@/types/api';

const TONES = {
  submitted: 'warning',
  approved: 'accent',
  rejected: 'danger',
  expired: 'secondary',
} as const;

export function WeighInTag({ state }: Pick<Schemas['OwnWeighIn'], 'state'>) {
  const { t } = useTranslation();
  return <Tag label={t(`weighIn.state.${state}`)} tone={TONES[state]} />;
}
