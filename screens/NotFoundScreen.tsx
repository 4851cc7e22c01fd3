import { EmptyNotice } from '../components/EmptyNotice';
import { PillButton } from '../components/PillButton';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { commonStrings } from '../i18n/common';
import { failureStrings } from '../i18n/failure';
import { Page } from './parts/Page';

export function NotFoundScreen() {
  const navigation = useAppNavigation();
  return (
    <Page title={commonStrings.appName}>
      <EmptyNotice icon="map-outline" title={failureStrings.missingTitle} message={failureStrings.missingMessage}>
        <PillButton label={commonStrings.goHome} onPress={navigation.goHome} />
      </EmptyNotice>
    </Page>
  );
}
