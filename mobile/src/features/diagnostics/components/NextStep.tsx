import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Stack } from '@/components/ui/Stack';
import { connectParamsOf } from '@/lib/racePurpose';
import { useNavigator } from '@/lib/useNavigator';
import { useCanRaceAgain } from '../hooks';
import type { Report } from '../report';

/** The capsule is whatever mends the piece: a weigh-in, another attempt, or nothing. */
export function NextStep({ report }: { report: Report }) {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { purpose, standing } = report;
  const gymId = purpose.ladder?.gym?.id;

  const done = { label: t('diagnostics.done'), onPress: () => navigator.goBack() };
  const weighIn = {
    label: t('diagnostics.weighIn'),
    onPress: () => navigator.navigate('WeighIn', gymId ? { gymId } : {}),
  };
  const again = useCanRaceAgain(report) && {
    label: t('diagnostics.raceAgain'),
    onPress: () => navigator.replace('ConnectMonitor', connectParamsOf(purpose)),
  };
  const needsWeighIn = standing === 'weighInNeeded' || standing === 'weighInRevoked';
  const isGood = standing === 'passed' || standing === 'counted';
  const main = needsWeighIn ? weighIn : (!isGood && again) || done;
  const other = main === again ? done : again;
  return (
    <Stack row>
      {other && <Button kind="plain" {...other} />}
      <Stack grow>
        <Button {...main} />
      </Stack>
    </Stack>
  );
}
