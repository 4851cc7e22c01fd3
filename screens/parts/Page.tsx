import { DrawerActions, useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { Platform, type Text } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { PageFrame, type PageFrameProps } from '../../components/PageFrame';
import { SaveWarning } from '../../components/SaveWarning';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsSaveFailing } from '../../hooks/useLearner';
import { commonStrings } from '../../i18n/common';
import { moveFocus } from '../../utils/moveFocus';

type PageProps = Omit<PageFrameProps, 'leading' | 'alert' | 'titleRef'> & {
  /** Set by a screen that moves focus into its content. Otherwise focus goes to the title. */
  managesFocus?: boolean;
};

/** The frame of every routed screen: a menu button in the drawer, a back button above it. */
export function Page({ managesFocus, ...frameProps }: PageProps) {
  const navigation = useAppNavigation();
  const isSaveFailing = useIsSaveFailing();
  const titleRef = useRef<Text>(null);
  const { title } = frameProps;

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS === 'web') document.title = `${title} · ${commonStrings.appName}`;
      if (!managesFocus) moveFocus(titleRef.current);
    }, [title, managesFocus]),
  );

  const leading =
    navigation.getState()?.type === 'drawer' ? (
      <IconButton
        icon="menu"
        label={commonStrings.openMenu}
        tone="onFill"
        onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
      />
    ) : (
      <IconButton icon="chevron-back" label={commonStrings.back} tone="onFill" onPress={navigation.goBack} />
    );
  return <PageFrame leading={leading} alert={isSaveFailing && <SaveWarning />} titleRef={titleRef} {...frameProps} />;
}
