import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { App } from '@/App';
import { removeSharedFiles } from '@/lib/shareFile';
import { resumeSession } from '@/services/auth/session';
import { reportCrashesOfThisUser } from '@/services/crashIdentity';
import { followDeviceSignals } from '@/services/queries/deviceSignals';

void SplashScreen.preventAutoHideAsync();
reportCrashesOfThisUser();
followDeviceSignals();
removeSharedFiles();
void resumeSession();
registerRootComponent(App);
