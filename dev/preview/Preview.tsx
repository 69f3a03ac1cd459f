import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { App } from '../../src/App';
import type { AppStore } from '../../src/store/appStore';
import { Panel } from './Panel';
import { Printout } from './Printout';
import { styles } from './styles';
import { SystemLayer } from './SystemLayer';

const PHONE = { width: 390, height: 844 };
const PHONE_INSETS = { top: 59, bottom: 34, left: 0, right: 0 };
/** Anything narrower is a phone or an upright tablet, and gets the whole window. */
const WIDE_WINDOW = 900;

export function Preview({ store }: { store: AppStore }) {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const framed = window.width >= WIDE_WINDOW;
  const width = framed ? PHONE.width : window.width;
  const height = framed ? Math.min(PHONE.height, window.height - 40) : window.height;
  const [x, y] = [(window.width - width) / 2, (window.height - height) / 2];
  const frame = useMemo(() => ({ x, y, width, height }), [x, y, width, height]);

  return (
    <div style={{ ...styles.desk, ...(framed && styles.framedDesk) }}>
      <main style={{ ...styles.screen, ...(framed && styles.phone), width, height }}>
        <SafeAreaFrameContext value={frame}>
          <SafeAreaInsetsContext value={framed ? PHONE_INSETS : insets}>
            <App store={store} />
          </SafeAreaInsetsContext>
        </SafeAreaFrameContext>
        <SystemLayer />
      </main>
      {framed && <Panel store={store} />}
      <Printout />
    </div>
  );
}
