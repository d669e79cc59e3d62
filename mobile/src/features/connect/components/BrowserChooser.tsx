import type { FoundMonitor } from '@erg/core/monitor/transport';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useChooser } from '../hooks';
import { NothingFound, WakeSteps } from './WakeSteps';

export function BrowserChooser({ onPick }: { onPick: (monitor: FoundMonitor) => void }) {
  const { t } = useTranslation();
  const { problem, open } = useChooser(onPick);
  const notice = (key: 'browserUnsupported' | 'browserDenied' | 'searchFailed') => (
    <Notice tone="warning" {...t(`connect.problem.${key}`, { returnObjects: true })} />
  );
  if (problem === 'unsupported') return notice('browserUnsupported');
  return (
    <>
      <WakeSteps />
      {problem === 'cancelled' && <NothingFound />}
      {problem === 'permissionDenied' && notice('browserDenied')}
      {problem === 'operationFailed' && notice('searchFailed')}
      <Button icon="bluetooth" label={t('connect.find')} onPress={open} />
    </>
  );
}
