import { readMonitorName } from '@erg/core/monitor/machineType';
import type { FoundMonitor } from '@erg/core/monitor/transport';
import type { Machine } from '@erg/core/race/event';
import { useTranslation } from 'react-i18next';
import { Glyph } from '@/components/ui/Glyph';
import { ListRow } from '@/components/ui/ListRow';
import { dotted } from '@/lib/labels';
import { hues } from '@/lib/theme';
import { signalOf } from '../monitorList';

interface Props {
  monitor: FoundMonitor;
  wanted: Machine;
  isLastUsed: boolean;
  onPress: () => void;
}

/** A name that says no machine proves nothing: the session asks the monitor once connected. */
export function MonitorRow({ monitor, wanted, isLastUsed, onPress }: Props) {
  const { t } = useTranslation();
  const { serialSuffix: suffix, machine } = readMonitorName(monitor.name);
  const isWrong = machine !== null && machine !== wanted;
  const signal = signalOf(monitor);
  return (
    <ListRow
      title={suffix ? t('connect.monitor', { suffix }) : t('connect.unnamed')}
      tone={isWrong ? 'secondary' : 'text'}
      subline={dotted(
        machine && t(`common.machine.${machine}`),
        signal && t(`connect.signal.${signal}`),
        isWrong ? t('connect.wrongMachine') : isLastUsed && t('connect.lastUsed'),
      )}
      leading={<Glyph name="bluetooth" color={isWrong ? hues.slate : hues[wanted]} />}
      onPress={isWrong ? undefined : onPress}
    />
  );
}
