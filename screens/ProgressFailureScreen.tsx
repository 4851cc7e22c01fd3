import { useState } from 'react';

import { EmptyNotice } from '../components/EmptyNotice';
import { Notice } from '../components/Notice';
import { PageFrame } from '../components/PageFrame';
import { PillButton } from '../components/PillButton';
import { commonStrings } from '../i18n/common';
import { failureStrings } from '../i18n/failure';
import { ResetDialog } from './parts/ResetDialog';

type ProgressFailureScreenProps = {
  failure: keyof typeof failureStrings.readCauses;
  onRetry: () => void;
  onStartOver: () => void;
};

export function ProgressFailureScreen({ failure, onRetry, onStartOver }: ProgressFailureScreenProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <PageFrame
      title={commonStrings.appName}
      footer={
        <>
          <PillButton label={commonStrings.tryAgain} onPress={onRetry} />
          <PillButton
            variant="outlined"
            label={failureStrings.startOver}
            onPress={() => setIsConfirming(true)}
            testID="reset"
          />
        </>
      }
    >
      <EmptyNotice
        icon="alert-circle"
        tone="wrong"
        title={failureStrings.contentMessage}
        message={failureStrings.progressUntouched}
      >
        <Notice tone="secondary" icon="information-circle-outline" message={failureStrings.readCauses[failure]} />
      </EmptyNotice>
      {isConfirming && <ResetDialog onConfirm={onStartOver} onClose={() => setIsConfirming(false)} />}
    </PageFrame>
  );
}
