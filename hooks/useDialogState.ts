import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

/**
 * State that returns to `closedValue` when the screen loses focus.
 * A dialog is drawn above every screen, so it would otherwise cover the one that a browser's Forward opens.
 */
export function useDialogState<Value>(closedValue: Value): [Value, (value: Value) => void] {
  const [value, setValue] = useState(closedValue);
  useFocusEffect(useCallback(() => () => setValue(closedValue), [closedValue]));
  return [value, setValue];
}
