import { EmptyNotice } from '../components/EmptyNotice';
import { PageFrame } from '../components/PageFrame';
import { PillButton } from '../components/PillButton';
import { commonStrings } from '../i18n/common';
import { failureStrings } from '../i18n/failure';

export function ContentFailureScreen({ onRetry }: { onRetry: () => void }) {
  return (
    <PageFrame title={commonStrings.appName} footer={<PillButton label={commonStrings.tryAgain} onPress={onRetry} />}>
      <EmptyNotice
        icon="alert-circle"
        tone="wrong"
        title={failureStrings.contentMessage}
        message={failureStrings.progressUntouched}
      />
    </PageFrame>
  );
}
