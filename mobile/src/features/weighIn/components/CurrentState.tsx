import { useTranslation } from 'react-i18next';
import { WeighInTag } from '@/components/shared/WeighInTag';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { momentText } from '@/lib/dates';
import { kgText } from '@/lib/weighInText';
import type { Schemas } from '@/types/api';
import { placeOf } from '../scopes';
import { WeighInRow } from './WeighInRow';

type WeighIn = Schemas['OwnWeighIn'];

/** The newest approval in each place, unless a newer one from the platform outranks it there. */
const inForce = (approved: WeighIn[]) =>
  approved.filter((weighIn, index) =>
    approved.slice(0, index).every(({ gym }) => gym !== null && gym.id !== weighIn.gym?.id),
  );

function Verified({ weighIn: { weightKg, expiresAt, gym } }: { weighIn: WeighIn }) {
  const { t } = useTranslation();
  const time = expiresAt ? momentText(expiresAt) : t('common.missing');
  return (
    <Stack gap="tight">
      <Stack row gap="medium">
        <Text preset="figureLarge">{kgText(weightKg)}</Text>
        <WeighInTag state="approved" />
      </Stack>
      <Text preset="note" tone="secondary">
        {gym
          ? t('weighIn.current.inGym', { gym: gym.name, time })
          : t('weighIn.current.everywhere', { time })}
      </Text>
    </Stack>
  );
}

function Unverified({ history }: { history: WeighIn[] }) {
  const { t } = useTranslation();
  const expiresAt = history.find(({ state }) => state === 'expired')?.expiresAt;
  return (
    <Stack gap="tight">
      <Text preset="heading">
        {expiresAt
          ? t('weighIn.current.expired', { time: momentText(expiresAt) })
          : t('weighIn.current.none')}
      </Text>
      <Text preset="note" tone="secondary">
        {t('weighIn.current.why')}
      </Text>
    </Stack>
  );
}

export function CurrentState({ history }: { history: WeighIn[] }) {
  const { t } = useTranslation();
  const verified = inForce(history.filter(({ state }) => state === 'approved'));
  const waiting = history.filter(({ state }) => state === 'submitted');
  const [latest] = history;
  return (
    <Section title={t('weighIn.current.title')} layout="free">
      {verified.map((weighIn) => (
        <Verified key={weighIn.id} weighIn={weighIn} />
      ))}
      {verified.length === 0 && <Unverified history={history} />}
      {latest?.state === 'rejected' && latest.reason && (
        <Notice
          tone="warning"
          title={t('weighIn.current.rejected', { place: placeOf(latest) })}
          message={latest.reason}
        />
      )}
      {waiting.length > 0 && (
        <Section layout="group">
          {waiting.map((weighIn) => (
            <WeighInRow key={weighIn.id} weighIn={weighIn} />
          ))}
        </Section>
      )}
    </Section>
  );
}
