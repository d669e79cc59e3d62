import { onlineManager } from '@tanstack/react-query';
import { reloadAppAsync } from 'expo';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Placard } from '@/components/ui/Placard';
import { Screen } from '@/components/ui/Screen';
import { crashReports } from '@/lib/crashReports';
import { clearReads } from '@/services/queries/diskCache';

/** A cached answer may be the cause, and would crash each launch. Offline it is the only copy. */
async function restart() {
  if (onlineManager.isOnline()) await Promise.allSettled([clearReads()]);
  await reloadAppAsync();
}

function Crashed() {
  const { t } = useTranslation();
  return (
    <Screen>
      <Placard
        icon="bug-outline"
        title={t('common.crash.title')}
        hint={t('common.crash.hint')}
        action={{ label: t('common.crash.action'), onPress: () => void restart() }}
      />
    </Screen>
  );
}

export function CrashBoundary({ children }: { children: ReactNode }) {
  return (
    <ErrorBoundary FallbackComponent={Crashed} onError={(error) => crashReports.record(error)}>
      {children}
    </ErrorBoundary>
  );
}
