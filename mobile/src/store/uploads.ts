import { create } from 'zustand';

/** `problem` says why the last attempt failed, until one succeeds. */
export const useUploads = create<{ isSending: boolean; problem: string | null }>(() => ({
  isSending: false,
  problem: null,
}));
