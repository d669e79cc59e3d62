import type { FoundMonitor } from '@erg/core/monitor/transport';
import type { Machine } from '@erg/core/race/event';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { usePalette } from '@/lib/theme';
import { useLastMonitorId, useScan } from '../hooks';
import { lastUsedFirst } from '../monitorList';
import { MonitorRow } from './MonitorRow';
import { ScanProblem } from './ScanProblem';
import { NothingFound, WakeSteps } from './WakeSteps';

const PATIENCE_MS = 8000;

function NothingYet() {
  const [isOverdue, setIsOverdue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsOverdue(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);
  return isOverdue && <NothingFound />;
}

interface Props {
  machine: Machine;
  onPick: (monitor: FoundMonitor) => void;
  onRetry: () => void;
}

export function NearbyMonitors({ machine, onPick, onRetry }: Props) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { monitors, problem } = useScan();
  const lastId = useLastMonitorId();
  if (problem) return <ScanProblem failure={problem} onRetry={onRetry} />;
  return (
    <>
      <Section title={t('connect.monitors')} layout="group">
        {lastUsedFirst(monitors, lastId).map((monitor) => (
          <MonitorRow
            key={monitor.id}
            monitor={monitor}
            wanted={machine}
            isLastUsed={monitor.id === lastId}
            onPress={() => onPick(monitor)}
          />
        ))}
        <ListRow
          title={t('connect.searching')}
          tone="secondary"
          leading={
            <ActivityIndicator aria-hidden color={palette.secondary} style={{ width: 28 }} />
          }
        />
      </Section>
      {monitors.length === 0 && <NothingYet />}
      <WakeSteps />
    </>
  );
}
