import { EmptyNotice } from '../components/EmptyNotice';
import { PillButton } from '../components/PillButton';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { commonStrings } from '../i18n/common';
import { failureStrings } from '../i18n/failure';
import { Page } from './parts/Page';

export function CrashScreen({ onRetry }: { onRetry: () => void }) {
  const navigation = useAppNavigation();

  function goHome(): void {
    navigation.goHome();
    // The screen that crashed may be Home itself.
    onRetry();
  }

  return (
    <Page title={commonStrings.appName}>
      <EmptyNotice
        icon="construct-outline"
        tone="amber"
        title={failureStrings.crashTitle}
        message={failureStrings.crashMessage}
      >
        <PillButton label={commonStrings.goHome} onPress={goHome} />
        <PillButton variant="outlined" label={commonStrings.tryAgain} onPress={onRetry} />
      </EmptyNotice>
    </Page>
  );
}
