import { useWindowDimensions } from 'react-native';

/** Returns the factor by which the system enlarges text. */
export function useFontScale(): number {
  return useWindowDimensions().fontScale;
}
