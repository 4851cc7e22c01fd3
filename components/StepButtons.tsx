import { useEffect, useRef } from 'react';
import type { View } from 'react-native';

import { commonStrings } from '../i18n/common';
import { recoverFocus } from '../utils/moveFocus';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { PillButton } from './PillButton';
import { useWindowLayout } from './windowLayout';

type StepButtonsProps = {
  hasPrevious: boolean;
  onPrevious: () => void;
  nextLabel: string;
  isNextDisabled?: boolean;
  onNext: () => void;
};

/** Under large text it is an arrow alone, so that both buttons share one line. */
function PreviousButton({ onPress }: { onPress: () => void }) {
  return useWindowLayout().hasLargeText ? (
    <IconButton icon="arrow-back" label={commonStrings.previous} onPress={onPress} />
  ) : (
    <PillButton
      variant="outlined"
      label={commonStrings.previous}
      leadingIcon="arrow-back"
      onPress={onPress}
      isFlexible
    />
  );
}

export function StepButtons({ hasPrevious, onPrevious, nextLabel, isNextDisabled, onNext }: StepButtonsProps) {
  const nextRef = useRef<View>(null);

  // The answer that enables Next also disables the focused option.
  useEffect(() => {
    if (isNextDisabled === false) recoverFocus(nextRef.current);
  }, [isNextDisabled]);

  return (
    <Row alignment="wrap" gap="sm">
      {hasPrevious && <PreviousButton onPress={onPrevious} />}
      <PillButton
        ref={nextRef}
        label={nextLabel}
        trailingIcon="arrow-forward"
        isDisabled={isNextDisabled}
        onPress={onNext}
        testID="next"
        isFlexible
      />
    </Row>
  );
}
