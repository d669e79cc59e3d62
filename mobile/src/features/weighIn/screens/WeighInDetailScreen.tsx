import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '@/components/shared/Loaded';
import { WeighInPhoto } from '@/components/shared/WeighInPhoto';
import { WeighInTag } from '@/components/shared/WeighInTag';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Placard } from '@/components/ui/Placard';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { momentText } from '@/lib/dates';
import type { ScreenProps } from '@/lib/routes';
import { kgText, poundsText } from '@/lib/weighInText';
import { ownWeighInsQuery } from '@/services/queries/weighIns';
import { askFirst } from '@/store/question';
import type { Schemas } from '@/types/api';
import { useErasing } from '../hooks';
import { placeOf } from '../scopes';

const MOMENTS = ['submittedAt', 'reviewedAt', 'expiresAt'] as const;

function Detail({ weighIn }: { weighIn: Schemas['OwnWeighIn'] }) {
  const { t } = useTranslation();
  const [isPhotoShown, setPhotoShown] = useState(false);
  const erasing = useErasing(weighIn.id);
  const { state, openings } = weighIn;

  async function erase() {
    const isSure = await askFirst({
      title: t('weighIn.erase.title'),
      message: t(`weighIn.erase.${state === 'approved' ? 'costOfApproved' : 'cost'}`),
      action: t('weighIn.erase.confirm'),
      isDestructive: true,
    });
    if (isSure) erasing.mutate();
  }

  return (
    <>
      <Stack gap="tight" style={{ alignItems: 'center' }}>
        <Text preset="figureHuge">{kgText(weighIn.weightKg)}</Text>
        <Text tone="secondary">{poundsText(weighIn.weightKg)}</Text>
        <WeighInTag state={state} />
      </Stack>
      {weighIn.reason ? (
        <Notice tone="warning" title={t('weighIn.detail.reason')} message={weighIn.reason} />
      ) : null}
      <Section>
        <ListRow title={t('weighIn.detail.place')} subline={placeOf(weighIn)} />
        {MOMENTS.map((name) => {
          const moment = weighIn[name];
          const title = t(`weighIn.detail.${name}`);
          return moment && <ListRow key={name} title={title} subline={momentText(moment)} />;
        })}
      </Section>
      <Section
        title={t('weighIn.detail.photo')}
        layout="free"
        footer={t(weighIn.hasPhoto ? 'weighIn.detail.photoKept' : 'weighIn.detail.photoGone')}
      >
        {weighIn.hasPhoto && isPhotoShown && <WeighInPhoto weighInId={weighIn.id} />}
        {weighIn.hasPhoto && !isPhotoShown && (
          <Button
            kind="soft"
            icon="eye-outline"
            label={t('weighIn.detail.showPhoto')}
            onPress={() => setPhotoShown(true)}
          />
        )}
      </Section>
      <Section
        title={t('weighIn.detail.openings')}
        footer={openings.length === 0 ? t('weighIn.detail.unopened') : undefined}
      >
        {openings.map(({ by, at }, index) => (
          <ListRow key={index} title={by} subline={momentText(at)} />
        ))}
      </Section>
      <Button
        kind="plainDanger"
        label={t('weighIn.erase.action')}
        isBusy={erasing.isPending}
        onPress={() => void erase()}
      />
    </>
  );
}

export function WeighInDetailScreen({ route }: ScreenProps<'WeighInDetail'>) {
  const { t } = useTranslation();
  const history = useQuery(ownWeighInsQuery);
  const weighIn = history.data?.find(({ id }) => id === route.params.weighInId);
  const missing = (
    <Placard
      icon="scale-outline"
      title={t('weighIn.detail.missing')}
      hint={t('weighIn.detail.missingHint')}
    />
  );
  return (
    <Screen refresh={history.refetch}>
      <Loaded query={history}>{() => (weighIn ? <Detail weighIn={weighIn} /> : missing)}</Loaded>
    </Screen>
  );
}
