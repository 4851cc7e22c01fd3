import { DrawerStatusContext } from '@react-navigation/drawer';
import { DrawerActions, useFocusEffect } from '@react-navigation/native';
import { useCallback, useContext, useEffect, useRef } from 'react';
import { Platform, type Text, type View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { PageFrame, type PageFrameProps } from '../../components/PageFrame';
import { SaveWarning } from '../../components/SaveWarning';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsSaveFailing } from '../../hooks/useLearner';
import { commonStrings } from '../../i18n/common';
import { moveFocus, recoverFocus } from '../../utils/moveFocus';

type PageProps = Omit<PageFrameProps, 'leading' | 'alert' | 'titleRef' | 'isCovered'> & {
  /** Set by a screen that moves focus into its content. Otherwise focus goes to the title. */
  managesFocus?: boolean;
};

/** The frame of every routed screen: a menu button in the drawer, a back button above it. */
export function Page({ managesFocus, ...frameProps }: PageProps) {
  const navigation = useAppNavigation();
  const isSaveFailing = useIsSaveFailing();
  const titleRef = useRef<Text>(null);
  const menuButtonRef = useRef<View>(null);
  const isDrawerOpen = useContext(DrawerStatusContext) === 'open';
  const wasDrawerOpen = useRef(false);
  const { title } = frameProps;

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS === 'web') document.title = `${title} · ${commonStrings.appName}`;
      if (managesFocus) recoverFocus(titleRef.current);
      else moveFocus(titleRef.current);
    }, [title, managesFocus]),
  );

  useEffect(() => {
    if (wasDrawerOpen.current && !isDrawerOpen) moveFocus(menuButtonRef.current);
    wasDrawerOpen.current = isDrawerOpen;
  }, [isDrawerOpen]);

  const leading =
    navigation.getState()?.type === 'drawer' ? (
      <IconButton
        ref={menuButtonRef}
        icon="menu"
        label={commonStrings.openMenu}
        tone="onFill"
        onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
      />
    ) : (
      <IconButton icon="chevron-back" label={commonStrings.back} tone="onFill" onPress={navigation.goBack} />
    );
  return (
    <PageFrame
      leading={leading}
      alert={isSaveFailing && <SaveWarning />}
      titleRef={titleRef}
      isCovered={isDrawerOpen}
      {...frameProps}
    />
  );
}
