import { useTranslation } from 'react-i18next';
import { NotLoaded } from '@/components/shared/Loaded';
import { WeighInPhoto } from '@/components/shared/WeighInPhoto';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { ScreenProps } from '@/lib/routes';
import { Claim } from '../components/Claim';
import { DecisionBar } from '../components/DecisionBar';
import { useReview } from '../hooks';

export function ReviewWeighInScreen({ route }: ScreenProps<'ReviewWeighIn'>) {
  const { t } = useTranslation();
  const { evidence, decide, wasTooLate } = useReview(route.params.weighInId);
  const { data } = evidence;
  if (!data) {
    return (
      <Screen>
        <NotLoaded query={evidence} />
      </Screen>
    );
  }
  const isOpen = data.state !== 'rejected';
  return (
    <Screen footer={isOpen && <DecisionBar key={data.state} evidence={data} decide={decide} />}>
      {wasTooLate && (
        <Notice
          tone="warning"
          title={t('review.tooLate.title')}
          message={t('review.tooLate.message')}
        />
      )}
      <Claim evidence={data} />
      <WeighInPhoto weighInId={data.id} />
      <Text preset="note" tone="secondary">
        {t('review.checklist')}
      </Text>
    </Screen>
  );
}
