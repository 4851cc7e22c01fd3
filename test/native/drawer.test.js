import { AccessibilityInfo } from 'react-native';

import { commonStrings } from '../../i18n/common';
import { launchApp, openDrawer, pressText } from './support/nativeApp';

test('choosing a drawer entry moves screen reader focus once, to the new title', async () => {
  await launchApp();
  await openDrawer();
  AccessibilityInfo.sendAccessibilityEvent.mockClear();

  await pressText(commonStrings.drawer.Badges);

  const focusedTexts = AccessibilityInfo.sendAccessibilityEvent.mock.calls.map(([target]) => target.props.children);
  expect(focusedTexts).toEqual([commonStrings.drawer.Badges]);
});
