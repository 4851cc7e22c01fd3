import { EmptyNotice } from '../components/EmptyNotice';
import { PageFrame } from '../components/PageFrame';
import { commonStrings } from '../i18n/common';
import { failureStrings } from '../i18n/failure';

export function OpenElsewhereScreen() {
  return (
    <PageFrame title={commonStrings.appName}>
      <EmptyNotice
        icon="copy-outline"
        title={failureStrings.openElsewhereTitle}
        message={failureStrings.openElsewhereMessage}
      />
    </PageFrame>
  );
}
