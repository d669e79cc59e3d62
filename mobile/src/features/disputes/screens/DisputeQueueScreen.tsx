import type { Ruling } from '@erg/core/ladder/vocabulary';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '@/components/shared/Loaded';
import { ReasonDialog } from '@/components/shared/ReasonDialog';
import { LongList } from '@/components/ui/LongList';
import { Placard } from '@/components/ui/Placard';
import { Screen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/lib/routes';
import { DisputeCard } from '../components/DisputeCard';
import { settleDispute, useDisputes } from '../hooks';

export function DisputeQueueScreen({ route }: ScreenProps<'DisputeQueue'>) {
  const { t } = useTranslation();
  const query = useDisputes(route.params?.gymId);
  const [chosen, setChosen] = useState<{ challengeId: string; ruling: Ruling } | null>(null);
  return (
    <Screen scrolls={false}>
      <Loaded query={query}>
        {(cases) => (
          <LongList
            layout="cards"
            items={cases}
            keyOf={({ challengeId }) => challengeId}
            renderRow={(item) => (
              <DisputeCard
                item={item}
                onRule={(ruling) => setChosen({ challengeId: item.challengeId, ruling })}
              />
            )}
            empty={
              <Placard icon="flag-outline" {...t('disputes.empty', { returnObjects: true })} />
            }
            refresh={query.refetch}
          />
        )}
      </Loaded>
      {chosen && (
        <ReasonDialog
          {...t(`disputes.ruling.${chosen.ruling}`, { returnObjects: true })}
          isDestructive={chosen.ruling !== 'uphold'}
          hint={t('disputes.reasonHint')}
          send={(reason) => settleDispute(chosen.challengeId, chosen.ruling, reason)}
          onClose={() => setChosen(null)}
        />
      )}
    </Screen>
  );
}
