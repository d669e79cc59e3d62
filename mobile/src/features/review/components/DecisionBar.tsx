import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ReasonDialog } from '@/components/shared/ReasonDialog';
import { Button } from '@/components/ui/Button';
import { useWeighInPhoto } from '@/services/queries/weighIns';
import type { Schemas } from '@/types/api';
import type { Decision } from '../api';

interface Props {
  evidence: Schemas['Evidence'];
  decide: (decision: Decision) => Promise<void>;
}

export function DecisionBar({ evidence, decide }: Props) {
  const { t } = useTranslation();
  const [isAskingWhy, setAskingWhy] = useState(false);
  const isPhotoShown = useWeighInPhoto(evidence.id).isSuccess;
  const approving = useMutation({ mutationFn: () => decide({ kind: 'approve' }) });
  const kind = evidence.state === 'submitted' ? 'reject' : 'revoke';
  return (
    <>
      {kind === 'reject' && (
        <Button
          label={t('review.approve.action')}
          disabled={!isPhotoShown}
          isBusy={approving.isPending}
          onPress={() => approving.mutate()}
        />
      )}
      <Button
        kind="plainDanger"
        label={t(`review.${kind}.action`)}
        disabled={approving.isPending}
        onPress={() => setAskingWhy(true)}
      />
      {isAskingWhy && (
        <ReasonDialog
          title={t(`review.${kind}.title`)}
          message={t(`review.${kind}.message`)}
          action={t(`review.${kind}.confirm`)}
          hint={t('review.reasonHint')}
          isDestructive
          send={(reason) => decide({ kind, reason })}
          onClose={() => setAskingWhy(false)}
        />
      )}
    </>
  );
}
