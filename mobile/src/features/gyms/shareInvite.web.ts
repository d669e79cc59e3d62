import { i18n } from '@/lib/i18n';
import { toast } from '@/lib/toast';

/** Many desktop browsers have no share sheet, and all of them have a clipboard. */
export async function shareInvite(message: string) {
  await navigator.clipboard.writeText(message);
  toast.done(i18n.t('gyms.code.copied'));
}
