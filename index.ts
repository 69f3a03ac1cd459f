import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from './src/App';
import { backupPlace } from './src/services/backupPlace';
import { DateTimeInput } from './src/services/DateTimeInput';
import { device } from './src/services/device';
import { files } from './src/services/files';
import { createNotifier } from './src/services/notifier';
import { printer } from './src/services/printer';
import { createAppStore } from './src/store/appStore';

void preventAutoHideAsync();

const store = createAppStore({
  storage: AsyncStorage,
  notifier: createNotifier(),
  files,
  backupPlace,
  printer,
  device,
  DateTimeInput,
});

registerRootComponent(() =>
  createElement(
    SafeAreaProvider,
    { initialMetrics: initialWindowMetrics },
    createElement(App, { store }),
  ),
);
