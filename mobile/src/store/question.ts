import { create } from 'zustand';
import { haptics } from '@/lib/haptics';

export interface Question {
  title: string;
  message: string;
  action: string;
  isDestructive?: boolean;
}

export const useQuestion = create<{
  open: (Question & { answer: (isYes: boolean) => void }) | null;
}>(() => ({ open: null }));

/** Asks before an action, the same way on a phone and in the browser. */
export function askFirst(question: Question) {
  useQuestion.getState().open?.answer(false);
  if (question.isDestructive) haptics.warned();
  return new Promise<boolean>((resolve) => {
    const answer = (isYes: boolean) => {
      useQuestion.setState({ open: null });
      resolve(isYes);
    };
    useQuestion.setState({ open: { ...question, answer } });
  });
}
