import { questionStrings } from '../i18n/practice';
import type { SessionItem } from '../study/session';
import { Column } from './Layout';
import { OptionCard, type OptionState } from './OptionCard';
import { useWindowLayout } from './windowLayout';

type OptionListProps = {
  item: SessionItem;
  /** `open` takes one answer, `revealed` shows the result, and `exam` takes a changeable answer with no feedback. */
  mode: 'open' | 'revealed' | 'exam';
  /** Receives the bank's option index. */
  onChoose?: (optionIndex: number) => void;
};

function describeResult(
  { question, chosenIndex }: SessionItem,
  optionIndex: number,
): { state: OptionState; resultLabel?: string } {
  const isChosen = optionIndex === chosenIndex;
  if (optionIndex === question.correctIndex) {
    return { state: 'correct', resultLabel: isChosen ? questionStrings.chosenCorrect : questionStrings.correctAnswer };
  }
  return isChosen ? { state: 'wrong', resultLabel: questionStrings.chosenWrong } : { state: 'idle' };
}

export function OptionList({ item, mode, onChoose }: OptionListProps) {
  const { isPhoneLandscape } = useWindowLayout();

  function getModeProps(optionIndex: number) {
    if (mode === 'open') return { state: 'idle' } as const;
    if (mode === 'revealed') return { ...describeResult(item, optionIndex), disabled: true };
    const isChosen = optionIndex === item.chosenIndex;
    return { state: isChosen ? 'selected' : 'idle', role: 'radio', 'aria-checked': isChosen } as const;
  }

  return (
    <Column
      gap={isPhoneLandscape ? 'xs' : 'sm'}
      role={mode === 'exam' ? 'radiogroup' : 'group'}
      aria-label={questionStrings.options}
    >
      {item.optionOrder.map((optionIndex, position) => (
        <OptionCard
          key={position}
          text={item.question.options[optionIndex] ?? ''}
          letter={questionStrings.optionLetters[position]}
          testID="option"
          onPress={() => onChoose?.(optionIndex)}
          {...getModeProps(optionIndex)}
        />
      ))}
    </Column>
  );
}
