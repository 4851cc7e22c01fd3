import type { Ref } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from 'react-native';

import { FOCUS_RING_OFFSET, SIZE } from '../constants/tokens';

export type TouchableProps = Omit<PressableProps, 'style' | 'onPress'> & {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
};

/** react-native-web activates only buttons with Space, which radios, checkboxes and switches also need. */
function createSpaceKeyProps(onPress: () => void) {
  return {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ') return;
      event.preventDefault();
      onPress();
    },
  };
}

/** The base of every control: a role, a thumb-sized target and a pressed state. */
export function Touchable({ role = 'button', onPress, style, ...pressableProps }: TouchableProps) {
  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...(Platform.OS === 'web' && role !== 'button' && createSpaceKeyProps(onPress))}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZE.touchTarget, minWidth: SIZE.touchTarget, outlineOffset: FOCUS_RING_OFFSET },
  pressed: { opacity: 0.7 },
});
