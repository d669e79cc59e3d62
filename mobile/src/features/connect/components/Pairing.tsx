import { isPast } from 'date-fns';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { WeighInNotice } from '@/components/shared/WeighInNotice';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { momentText } from '@/lib/dates';
import { dotted, eventTitle, ladderKind } from '@/lib/labels';
import { bluetooth } from '@/services/bluetooth/transport';
import { useHasQueuedPiece } from '@/services/races/hooks';
import { useIsDemo } from '@/store/session';
import type { OpenBriefing } from '../briefing';
import { usePairing } from '../hooks';
import { BrowserChooser } from './BrowserChooser';
import { NearbyMonitors } from './NearbyMonitors';
import { SimulatedMonitor } from './SimulatedMonitor';

function Heading({ purpose: { event, ladder, raceBy }, kind, rule }: OpenBriefing) {
  const { t } = useTranslation();
  return (
    <Stack>
      <Stack gap="tight">
        <Text role="heading" preset="title">
          {eventTitle(event)}
        </Text>
        <Text tone="secondary">{dotted(kind, ladder && ladderKind(ladder))}</Text>
      </Stack>
      <Text>{t(`connect.rule.${rule}`)}</Text>
      {raceBy && (
        <Stack row>
          <Icon name="time-outline" size={17} tone="accent" />
          <Text preset="label" tone="accent" style={{ flex: 1 }}>
            {t('connect.raceBy', { time: momentText(raceBy) })}
          </Text>
        </Stack>
      )}
    </Stack>
  );
}

export function Pairing({ briefing }: { briefing: OpenBriefing }) {
  const { t } = useTranslation();
  const { event, ladder, challengeId, raceBy } = briefing.purpose;
  const { isStorageFull, pair } = usePairing(briefing.purpose);
  const [search, setSearch] = useState(0);
  const isDemo = useIsDemo();
  const hasQueuedPiece = useHasQueuedPiece(challengeId);
  const warning = (key: 'pastDeadline' | 'alreadyWaiting' | 'storageFull') => ({
    title: t(`connect.${key}.title`),
    message: t(`connect.${key}.message`),
  });
  return (
    <>
      <Heading {...briefing} />
      {isStorageFull && <Notice tone="danger" {...warning('storageFull')} />}
      {raceBy && isPast(raceBy) && <Notice tone="warning" {...warning('pastDeadline')} />}
      {hasQueuedPiece && <Notice tone="warning" {...warning('alreadyWaiting')} />}
      {ladder && <WeighInNotice ladder={ladder} />}
      {bluetooth.discovery === 'chooser' ? (
        <BrowserChooser onPick={(found) => pair({ found })} />
      ) : (
        <NearbyMonitors
          key={search}
          machine={event.machine}
          onPick={(found) => pair({ found })}
          onRetry={() => setSearch(search + 1)}
        />
      )}
      {(isDemo || !ladder) && (
        <SimulatedMonitor isPractice={!ladder} onPick={(simulation) => pair({ simulation })} />
      )}
    </>
  );
}
