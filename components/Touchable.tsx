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

/**
 * A disabled HTML button leaves the tab order by itself. If its tabindex also changed, a browser would blur it in the
 * middle of the commit, and React would then save and restore the scroll position of every ancestor.
 */
const WEB_BUTTON_PROPS = { tabIndex: 0 } as const;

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
      {...(Platform.OS === 'web' && (role === 'button' ? WEB_BUTTON_PROPS : createSpaceKeyProps(onPress)))}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZE.touchTarget, minWidth: SIZE.touchTarget, outlineOffset: FOCUS_RING_OFFSET },
  pressed: { opacity: 0.7 },
});
