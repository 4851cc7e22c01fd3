import { planStrings } from '../../i18n/coach';
import { formatShortDate } from '../../i18n/format';
import { type Bank, getScopeName } from '../../study/bank';
import { toLocalDate } from '../../study/day';
import type { Settings } from '../../study/learner';

/** Returns two lines: the chosen tests and the test date. */
export function describePlan({ testIds, testDate }: Settings, bank: Bank): string[] {
  const testNames = testIds.map((testId) => getScopeName(bank, testId));
  return [
    testIds.length === bank.tests.length ? planStrings.allTests : planStrings.joinTests(testNames),
    testDate ? formatShortDate(toLocalDate(testDate)) : planStrings.noDateSet,
  ];
}
