import { DisclaimerList } from '../components/DisclaimerList';
import { disclaimerStrings } from '../i18n/disclaimer';
import { Page } from './parts/Page';

export function DisclaimerScreen() {
  return (
    <Page title={disclaimerStrings.title}>
      <DisclaimerList />
    </Page>
  );
}
