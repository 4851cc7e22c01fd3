import type { ReactNode } from 'react';

import { Dialog } from '../../components/Dialog';
import { PillButton } from '../../components/PillButton';
import { useDispatch } from '../../hooks/useAppContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDialogState } from '../../hooks/useDialogState';
import { useLearner } from '../../hooks/useLearner';
import { replaceSetStrings } from '../../i18n/home';
import type { PracticeSet } from '../../study/learner';
import { findActiveSet, type SetRequest, startSet } from '../../study/practice';

type SetLauncher = {
  /** Starts and opens a set. It asks first when that would replace the active one. */
  launchSet: (request: SetRequest) => void;
  /** The caller renders it. */
  replaceDialog: ReactNode;
};

export function useSetLauncher(): SetLauncher {
  const navigation = useAppNavigation();
  const dispatch = useDispatch();
  const activeSet = findActiveSet(useLearner().learner);
  const [pendingRequest, setPendingRequest] = useDialogState<SetRequest | null>(null);

  function openSet(set: PracticeSet | undefined): void {
    setPendingRequest(null);
    if (set) navigation.openSet(set.id);
  }

  function startAndOpenSet(request: SetRequest): void {
    openSet(findActiveSet(dispatch(startSet, request)));
  }

  function launchSet(request: SetRequest): void {
    // The second tap of a double tap arrives while the new set is already sliding in.
    if (!navigation.isFocused()) return;
    if (activeSet) setPendingRequest(request);
    else startAndOpenSet(request);
  }

  const replaceDialog = activeSet && pendingRequest && (
    <Dialog
      title={replaceSetStrings.title}
      message={replaceSetStrings.message(activeSet.currentIndex + 1, activeSet.questionIds.length)}
      onClose={() => setPendingRequest(null)}
    >
      <PillButton label={replaceSetStrings.replace} onPress={() => startAndOpenSet(pendingRequest)} testID="confirm" />
      <PillButton variant="outlined" label={replaceSetStrings.resume} onPress={() => openSet(activeSet)} />
    </Dialog>
  );
  return { launchSet, replaceDialog };
}
