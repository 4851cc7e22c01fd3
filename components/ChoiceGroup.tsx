import { ChipButton } from './ChipButton';
import { Row } from './Layout';

export type Choice<Value> = { value: Value; label: string; testID?: string };

type ChoiceGroupProps<Value> = {
  label: string;
  choices: Choice<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
};

export function ChoiceGroup<Value>({ label, choices, selectedValue, onSelect }: ChoiceGroupProps<Value>) {
  return (
    <Row role="radiogroup" aria-label={label} alignment="wrap" gap="xs">
      {choices.map((choice) => (
        <ChipButton
          key={choice.label}
          role="radio"
          aria-checked={choice.value === selectedValue}
          appearance={choice.value === selectedValue ? 'selected' : 'plain'}
          label={choice.label}
          testID={choice.testID}
          onPress={() => onSelect(choice.value)}
        />
      ))}
    </Row>
  );
}
