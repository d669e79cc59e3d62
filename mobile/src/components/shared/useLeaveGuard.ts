import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useAskBeforeUnload } from '@/lib/useAskBeforeUnload';
import { useNavigator } from '@/lib/useNavigator';
import { askFirst } from '@/store/question';

/**
 * Asks before a form is discarded by leaving its screen while `isGuarded`.
 * Call the returned function before navigating away on purpose, as after a save.
 */
export function useLeaveGuard(isGuarded: boolean) {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const isReleased = useRef(false);
  useAskBeforeUnload(isGuarded);
  usePreventRemove(isGuarded, ({ data }) => {
    const leave = () => navigator.dispatch(data.action);
    if (isReleased.current) return leave();
    const discard = t('common.discard', { returnObjects: true });
    void askFirst({ ...discard, isDestructive: true }).then((yes) => yes && leave());
  });
  return () => {
    isReleased.current = true;
  };
}
