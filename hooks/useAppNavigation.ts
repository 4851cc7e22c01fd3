import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';

/** The navigation object of the calling screen, plus the two actions that unwind the stack. */
export function useAppNavigation() {
  const navigation = useNavigation();
  const rootStack = navigation.getParent() ?? navigation;

  return {
    ...navigation,

    goHome: () => rootStack.dispatch(StackActions.popTo('Main', { screen: 'Home' })),

    /** Opens a set directly above the drawer, so that Back never lands on a replaced one. */
    openSet: (setId: string) =>
      rootStack.dispatch((state) =>
        CommonActions.reset({
          ...state,
          index: 1,
          routes: [...state.routes.slice(0, 1), { name: 'PracticeSet', params: { setId } }],
        }),
      ),
  };
}
