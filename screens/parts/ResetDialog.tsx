import { useState } from 'react';

import { Dialog } from '../../components/Dialog';
import { Column, Row } from '../../components/Layout';
import { LiveText } from '../../components/LiveText';
import { PillButton } from '../../components/PillButton';
import { TextField } from '../../components/TextField';
import { BulletItem } from '../../components/TextList';
import { Typography } from '../../components/Typography';
import { commonStrings } from '../../i18n/common';
import { resetStrings } from '../../i18n/failure';
import { isResetWord, RESET_WORD } from '../../study/settings';

type ResetDialogProps = { onConfirm: () => void; onClose: () => void };

export function ResetDialog({ onConfirm, onClose }: ResetDialogProps) {
  const [input, setInput] = useState('');
  const isConfirmed = isResetWord(input);
  const isMistyped = !isConfirmed && input.trim().length >= RESET_WORD.length;

  return (
    <Dialog title={resetStrings.title} message={resetStrings.intro} onClose={onClose}>
      <Column gap="none">
        {resetStrings.erasedItems.map((item) => (
          <BulletItem key={item}>
            <Typography>{item}</Typography>
          </BulletItem>
        ))}
      </Column>
      <Typography tone="secondary">{resetStrings.kept}</Typography>
      <Column gap="xs">
        <Typography variant="label">{resetStrings.fieldLabel}</Typography>
        <TextField
          label={resetStrings.fieldLabel}
          value={input}
          onChangeText={setInput}
          onSubmitEditing={isConfirmed ? onConfirm : undefined}
          autoCapitalize="characters"
          enterKeyHint="done"
          testID="reset-word"
        />
        {isMistyped && (
          <LiveText role="alert" variant="caption" tone="wrong">
            {resetStrings.wrongWord}
          </LiveText>
        )}
      </Column>
      <Row alignment="wrap" gap="sm">
        <PillButton variant="outlined" label={commonStrings.cancel} onPress={onClose} isFlexible />
        <PillButton
          variant="destructive"
          label={resetStrings.confirm}
          isDisabled={!isConfirmed}
          onPress={onConfirm}
          testID="confirm"
          isFlexible
        />
      </Row>
    </Dialog>
  );
}
