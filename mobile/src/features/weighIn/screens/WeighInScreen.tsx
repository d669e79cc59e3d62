import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded, NotLoaded } from '@/components/shared/Loaded';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Stack } from '@/components/ui/Stack';
import type { ScreenProps } from '@/lib/routes';
import { refreshReads } from '@/services/queries/queryClient';
import { ownWeighInsQuery, weighInScopesQuery } from '@/services/queries/weighIns';
import { CurrentState } from '../components/CurrentState';
import { Destination } from '../components/Destination';
import { PhotoStep } from '../components/PhotoStep';
import { SendBar } from '../components/SendBar';
import { WeighInRow } from '../components/WeighInRow';
import { WeightStep } from '../components/WeightStep';
import { obstacleIn } from '../scopes';
import { useDraft } from '../useDraft';

export function WeighInScreen({ route }: ScreenProps<'WeighIn'>) {
  const { t } = useTranslation();
  const history = useQuery(ownWeighInsQuery);
  const scopes = useQuery(weighInScopesQuery);
  const draft = useDraft(history.data);
  const [gymId, setGymId] = useState(route.params?.gymId ?? null);
  const scope = scopes.data?.find(({ gym }) => gym?.id === gymId) ?? scopes.data?.[0];
  const canSend = history.data && scope && !obstacleIn(scope);
  const decided = history.data?.filter(({ state }) => state !== 'submitted') ?? [];

  return (
    <Screen refresh={refreshReads} footer={canSend && <SendBar draft={draft} gym={scope.gym} />}>
      <Loaded query={{ ...history, refetch: refreshReads }}>
        {(weighIns) => (
          <>
            <CurrentState history={weighIns} />
            <Section title={t('weighIn.new')} layout="free">
              <Stack gap="gutter">
                {scopes.data && scope ? (
                  <Destination scopes={scopes.data} scope={scope} onChange={setGymId} />
                ) : (
                  <NotLoaded query={scopes} />
                )}
                {canSend && <WeightStep draft={draft} />}
                {canSend && <PhotoStep draft={draft} />}
              </Stack>
            </Section>
            {decided.length > 0 && (
              <Section title={t('weighIn.history')}>
                {decided.map((weighIn) => (
                  <WeighInRow key={weighIn.id} weighIn={weighIn} />
                ))}
              </Section>
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
