import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '@/components/shared/PagedList';
import { ReasonDialog } from '@/components/shared/ReasonDialog';
import { Placard } from '@/components/ui/Placard';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { eventTitle } from '@/lib/labels';
import type { ScreenProps } from '@/lib/routes';
import { toast } from '@/lib/toast';
import type { Schemas } from '@/types/api';
import { voidResult } from '../api';
import { ResultForReview } from '../components/ResultForReview';
import { useResultsForReview } from '../hooks';

export function ResultsReviewScreen({ route }: ScreenProps<'ResultsReview'>) {
  const { t } = useTranslation();
  const query = useResultsForReview(route.params?.gymId);
  const [voiding, setVoiding] = useState<Schemas['ResultForReview'] | null>(null);
  return (
    <Screen scrolls={false}>
      <PagedList
        query={query}
        keyOf={({ result }) => result.id}
        renderRow={(item) => <ResultForReview item={item} onVoid={() => setVoiding(item)} />}
        header={<Text tone="secondary">{t('diagnostics.review.intro')}</Text>}
        empty={
          <Placard
            icon="checkmark-done-outline"
            title={t('diagnostics.review.empty')}
            hint={t('diagnostics.review.emptyHint')}
          />
        }
      />
      {voiding && (
        <ReasonDialog
          isDestructive
          title={t('diagnostics.review.voidTitle')}
          message={t('diagnostics.review.voidMessage', {
            name: voiding.name,
            event: eventTitle(voiding.ladder),
          })}
          hint={t('diagnostics.review.voidHint')}
          action={t('diagnostics.review.voidAction')}
          send={(reason) => voidResult(voiding.result.id, reason)}
          onSent={() => toast.done(t('diagnostics.review.voided'))}
          onClose={() => setVoiding(null)}
        />
      )}
    </Screen>
  );
}
