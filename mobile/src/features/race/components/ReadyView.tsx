import { formatEvent } from '@erg/core/race/format';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { WeighInNotice } from '@/components/shared/WeighInNotice';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { uploadDeadlineText } from '@/lib/labels';
import { purposeKindOf } from '@/lib/racePurpose';
import { useConnected, type RaceOutline } from '../hooks';
import { RaceAlerts } from './RaceAlerts';
import { RaceBar } from './RaceBar';

/** Shown once the monitor's own status has confirmed the workout. */
export function ReadyView({ race }: { race: RaceOutline }) {
  const { t } = useTranslation();
  const { event, ladder, raceBy } = race.purpose;
  const kind = purposeKindOf(race.purpose);
  const serial = useConnected((state) => state.serial);
  const isLost = useConnected(({ link }) => link.status === 'lost');
  return (
    <Screen>
      <RaceBar race={race} />
      <RaceAlerts hasStarted={false} />
      <Stack style={styles.call}>
        <Text
          role="heading"
          preset="timer"
          tone={isLost ? 'secondary' : 'accent'}
          maxFontSizeMultiplier={1}
        >
          {t(isLost ? 'race.ready.wait' : 'race.ready.title')}
        </Text>
        <Text preset="figureHuge" maxFontSizeMultiplier={1}>
          {formatEvent(event)}
        </Text>
        <Text preset="row" centered>
          {t(`race.ready.start.${event.machine}`)}
        </Text>
        {serial && (
          <Text preset="note" tone="secondary">
            {t('race.ready.monitor', { serial })}
          </Text>
        )}
      </Stack>
      <Stack>
        {ladder && <WeighInNotice ladder={ladder} />}
        {kind === 'practice' ? (
          <Notice message={t('diagnostics.upload.practiceNote')} />
        ) : (
          <Notice title={t(`race.ready.${kind}Title`)} message={t(`race.ready.${kind}`)} />
        )}
        {raceBy && <Notice icon="time-outline" message={uploadDeadlineText(raceBy)} />}
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  call: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
