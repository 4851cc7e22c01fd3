import { memo } from 'react';
import { Image } from 'react-native';

/** The white mark, for the blue band. */
export const Logo = memo(function Logo({ size }: { size: number }) {
  return <Image source={require('../assets/logo.png')} aria-hidden style={{ width: size, height: size }} />;
});
