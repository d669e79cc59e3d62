import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigator } from '@/lib/useNavigator';
import { askFirst, type Question } from '@/store/question';

/**
 * Asks before the screen is left while `isGuarded`, by default about discarding a form.
 * Call the returned function before navigating away on purpose, as after a save.
 */
export function useLeaveGuard(isGuarded: boolean, question?: Question) {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const isReleased = useRef(false);
  usePreventRemove(isGuarded, ({ data }) => {
    const leave = () => navigator.dispatch(data.action);
    if (isReleased.current) return leave();
    const discard = t('common.discard', { returnObjects: true });
    void askFirst(question ?? { ...discard, isDestructive: true }).then((yes) => yes && leave());
  });
  return () => {
    isReleased.current = true;
  };
}
