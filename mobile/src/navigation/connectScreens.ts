import { ConnectMonitorScreen } from '@/features/connect/screens/ConnectMonitorScreen';
import { titled } from './titled';

export const connectScreens = {
  ConnectMonitor: {
    screen: ConnectMonitorScreen,
    linking: { path: 'connect', parse: { eventValue: Number } },
    options: titled('connect.title'),
  },
};
