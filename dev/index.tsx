// The browser preview: the real app, with stand-ins for what a browser lacks.
import { registerRootComponent } from 'expo';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { enableScreens } from 'react-native-screens';
import { createAppStore } from '../src/store/appStore';
import { loadFonts } from './fonts';
import { Preview } from './preview/Preview';
import { DateTimeInput } from './standIns/DateTimeInput';
import { device } from './standIns/device';
import { backupPlace, files } from './standIns/files';
import { notifier } from './standIns/notifier';
import { printer } from './standIns/printer';
import { storage } from './standIns/storage';

loadFonts();

// On by default on phones. It takes closed tabs out of the page.
enableScreens();

const store = createAppStore({
  storage,
  notifier,
  files,
  backupPlace,
  printer,
  device,
  DateTimeInput,
});

registerRootComponent(() => (
  <SafeAreaProvider>
    <Preview store={store} />
  </SafeAreaProvider>
));
