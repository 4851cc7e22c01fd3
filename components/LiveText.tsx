import { Platform } from 'react-native';

import { LiveRegion } from './LiveRegion';
import { Typography, type TypographyProps } from './Typography';

/** Visible text that screen readers speak when it appears or changes. Native Text ignores `aria-live`. */
export function LiveText(typographyProps: TypographyProps & { children: string }) {
  return (
    <>
      <Typography aria-live="polite" {...typographyProps} />
      {Platform.OS !== 'web' && <LiveRegion message={typographyProps.children} />}
    </>
  );
}
