import { useTranslation } from 'react-i18next';
import { Choices } from '@/components/ui/Choices';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { Stack } from '@/components/ui/Stack';
import type { Schemas } from '@/types/api';
import { obstacleIn, placeOf } from '../scopes';

type Scope = Schemas['WeighInScope'];

interface Props {
  scopes: Scope[];
  scope: Scope;
  onChange: (gymId: string | null) => void;
}

/** Where the weigh-in goes and who will see it, or why it cannot go there. */
export function Destination({ scopes, scope, onChange }: Props) {
  const { t } = useTranslation();
  const obstacle = obstacleIn(scope);
  const audience = scope.gym ? 'gym' : 'platform';
  return (
    <Stack gap="tight">
      {scopes.length > 1 && (
        <Field label={t('weighIn.sendTo')}>
          <Choices
            label={t('weighIn.sendTo')}
            options={scopes.map((each) => ({ value: each.gym?.id ?? null, label: placeOf(each) }))}
            value={scope.gym?.id ?? null}
            onChange={onChange}
          />
        </Field>
      )}
      {obstacle ? (
        <Notice
          title={t(`weighIn.obstacle.${obstacle}.title`)}
          message={t(`weighIn.obstacle.${obstacle}.message`)}
        />
      ) : (
        <Notice
          icon="lock-closed-outline"
          title={t('weighIn.audience.title')}
          message={t(`weighIn.audience.${audience}`, { names: scope.readers.join(', ') })}
        />
      )}
    </Stack>
  );
}
