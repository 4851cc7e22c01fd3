import { commonStrings } from '../i18n/common';
import { Row } from './Layout';
import { PillButton } from './PillButton';

type StepButtonsProps = {
  hasPrevious: boolean;
  onPrevious: () => void;
  nextLabel: string;
  isNextDisabled?: boolean;
  onNext: () => void;
};

export function StepButtons({ hasPrevious, onPrevious, nextLabel, isNextDisabled, onNext }: StepButtonsProps) {
  return (
    <Row alignment="wrap" gap="sm">
      {hasPrevious && (
        <PillButton
          variant="outlined"
          label={commonStrings.previous}
          leadingIcon="arrow-back"
          onPress={onPrevious}
          isFlexible
        />
      )}
      <PillButton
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
