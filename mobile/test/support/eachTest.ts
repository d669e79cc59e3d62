import { act, configure } from '@testing-library/react-native';
import { notifyManager, timeoutManager } from '@tanstack/react-query';
import '@/lib/i18n';

configure({ asyncUtilTimeout: 30_000 });

// Answers arrive between a test's steps, where React would warn of each.
notifyManager.setNotifyFunction((notify) => act(notify));

// The cache's seven-day timers must not keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => Number(setTimeout(callback, delay).unref?.()),
  clearTimeout: (id) => clearTimeout(id),
  setInterval: (callback, delay) => Number(setInterval(callback, delay).unref?.()),
  clearInterval: (id) => clearInterval(id),
});
