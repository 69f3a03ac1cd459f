import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import { memo } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

export type IconName = IoniconsIconName;

interface Props {
  name: IconName;
  size: number;
  color?: string;
  style?: StyleProp<TextStyle>;
}

/** Icons only decorate: whatever holds one carries the name. */
export const Icon = memo(function Icon(props: Props) {
  return <Ionicons aria-hidden {...props} />;
});
