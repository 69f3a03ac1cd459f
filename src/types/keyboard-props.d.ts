import 'react-native';

// Props that react-native-web passes to the DOM for keyboard users. Phones ignore them.
declare module 'react-native' {
  interface ViewProps {
    inert?: boolean;
    'aria-pressed'?: boolean;
    onKeyDownCapture?: (event: { nativeEvent: { key: string } }) => void;
  }
}
