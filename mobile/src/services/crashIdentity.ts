import { crashReports } from '@/lib/crashReports';
import { currentAccountId, useSession } from '@/store/session';

export function reportCrashesOfThisUser() {
  useSession.subscribe(() => crashReports.identify(currentAccountId() ?? ''));
}
