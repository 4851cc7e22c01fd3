import { FONT_FAMILY } from './tokens';

export const ICON_FONT_FAMILY = 'Ionicons';

/** `npm run fonts` generates these files. */
export const FONT_FILES = {
  [FONT_FAMILY.medium]: require('../assets/fonts/PlusJakartaSans-Medium.ttf'),
  [FONT_FAMILY.bold]: require('../assets/fonts/PlusJakartaSans-Bold.ttf'),
  [FONT_FAMILY.extraBold]: require('../assets/fonts/PlusJakartaSans-ExtraBold.ttf'),
  [ICON_FONT_FAMILY]: require('../assets/fonts/Ionicons.ttf'),
};
