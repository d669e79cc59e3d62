import { i18n } from '@/lib/i18n';
import type { Schemas } from '@/types/api';

type Scope = Schemas['WeighInScope'];

export const placeOf = ({ gym }: Pick<Scope, 'gym'>) => gym?.name ?? i18n.t('weighIn.platform');

/** Why a new weigh-in cannot be sent there now. */
export function obstacleIn({ gym, readers, isWaiting }: Scope) {
  if (isWaiting) return 'waiting';
  return gym && readers.length === 0 ? 'noReviewer' : null;
}
