import { useIsFocused } from '@react-navigation/native';

export const POLL_EVERY_MS = 8_000;

/** Spread into a query that others can change, to keep it current while its screen is in front. */
export const useWhileShown = () => ({ refetchInterval: useIsFocused() && POLL_EVERY_MS });
