import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ReasonDialog } from '@/components/shared/ReasonDialog';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { momentText } from '@/lib/dates';
import type { Schemas } from '@/types/api';
import { raiseDispute } from '../hooks';

/** The way to dispute a result while there is time, and afterwards what was said and ruled. */
export function DisputePanel({ challenge }: { challenge: Schemas['Challenge'] }) {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  const { id, dispute, disputeBy, mySide } = challenge;
  return (
    <>
      {dispute && (
        <Section title={t('challenges.dispute.section')}>
          <ListRow
            leading={<Icon name="flag-outline" />}
            title={t(`challenges.dispute.${dispute.raisedBy === mySide ? 'byMe' : 'byThem'}`)}
            subline={dispute.reason ?? undefined}
          />
          {dispute.ruling && (
            <ListRow
              leading={<Icon name="shield-checkmark-outline" />}
              title={t(`challenges.dispute.ruling.${dispute.ruling}`)}
              subline={dispute.rulingReason ?? undefined}
            />
          )}
        </Section>
      )}
      {disputeBy && (
        <Stack row>
          <Stack grow>
            <Text preset="note" tone="secondary">
              {t('challenges.dispute.until', { time: momentText(disputeBy) })}
            </Text>
          </Stack>
          <Button
            kind="plain"
            label={t('challenges.dispute.label')}
            onPress={() => setAsking(true)}
          />
        </Stack>
      )}
      {isAsking && (
        <ReasonDialog
          title={t('challenges.dispute.title')}
          message={t('challenges.dispute.message')}
          hint={t('challenges.dispute.hint')}
          action={t('challenges.dispute.action')}
          send={(reason) => raiseDispute(id, reason)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
