import { useTranslation } from 'react-i18next';
import { useQuestion } from '@/store/question';
import { Button } from './Button';
import { Dialog } from './Dialog';

/** Shows the question that `askFirst` has open. */
export function QuestionHost() {
  const { t } = useTranslation();
  const question = useQuestion((state) => state.open);
  if (!question) return null;
  const decline = () => question.answer(false);
  return (
    <Dialog title={question.title} message={question.message} onClose={decline}>
      <Button
        kind={question.isDestructive ? 'destructive' : 'primary'}
        label={question.action}
        onPress={() => question.answer(true)}
      />
      <Button kind="plain" label={t('common.cancel')} onPress={decline} />
    </Dialog>
  );
}
