import { useLessons } from '../hooks/useLessons';
import { learnStrings } from '../i18n/learn';
import { Page } from './parts/Page';
import { ReadingSections } from './parts/ReadingSections';

export function TestDayScreen() {
  const { testDay } = useLessons();
  return (
    <Page title={learnStrings.testDay}>
      <ReadingSections sections={testDay.sections} />
    </Page>
  );
}
