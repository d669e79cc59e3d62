import { configure } from '@testing-library/react-native';
import { timeoutManager } from '@tanstack/react-query';
import '@/lib/i18n';

configure({ asyncUtilTimeout: 30_000 });

// The cache's seven-day timers must not keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => Number(setTimeout(callback, delay).unref?.()),
  clearTimeout: (id) => clearTimeout(id),
  setInterval: (callback, delay) => Number(setInterval(callback, delay).unref?.()),
  clearInterval: (id) => clearInterval(id),
});
