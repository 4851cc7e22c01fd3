import { type ReactNode, useEffect, useState } from 'react';
import { Animated, Easing, Platform, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { isMotionReduced } from '../utils/reducedMotion';
import { useWindowLayout } from './windowLayout';

const TIMINGS = {
  flip: { duration: 180, easing: Easing.out(Easing.quad) },
  pop: { duration: 600, delay: 200, easing: Easing.out(Easing.back(3)) },
};

type EntranceProps = { motion: keyof typeof TIMINGS; style?: StyleProp<ViewStyle>; children: ReactNode };

/** Animates its children in once, on mount, unless the system asks for reduced motion. */
export function Entrance({ motion, style, children }: EntranceProps) {
  const [progress] = useState(() => new Animated.Value(isMotionReduced() ? 1 : 0));

  useEffect(() => {
    const animation = Animated.timing(progress, {
      ...TIMINGS[motion],
      toValue: 1,
      useNativeDriver: Platform.OS !== 'web',
    });
    if (!isMotionReduced()) animation.start();
    return () => animation.stop();
  }, [motion, progress]);

  const interpolateTo = (outputRange: number[] | string[]) => progress.interpolate({ inputRange: [0, 1], outputRange });
  const transform =
    motion === 'flip'
      ? [{ perspective: 1200 }, { rotateY: interpolateTo(['-70deg', '0deg']) }]
      : [{ scale: interpolateTo([0.2, 1]) }, { rotate: interpolateTo(['-40deg', '0deg']) }];
  const takesWholeLine = useWindowLayout().hasLargeText && motion === 'pop';
  return <Animated.View style={[style, takesWholeLine && styles.wholeLine, { transform }]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({ wholeLine: { width: '100%' } });
