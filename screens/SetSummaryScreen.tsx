import { SectionTitle } from '../components/SectionTitle';
import { useBank } from '../hooks/useAppContext';
import { usePalette } from '../hooks/usePalette';
import { commonStrings } from '../i18n/common';
import { practiceStrings } from '../i18n/practice';
import type { PracticeSet } from '../study/learner';
import { listSessionItems } from '../study/session';
import { toPercent } from '../study/statistics';
import { ResultPage } from './parts/ResultPage';
import { ReviewList } from './parts/ReviewList';

export function SetSummaryScreen({ set }: { set: PracticeSet }) {
  const palette = usePalette();
  const items = listSessionItems(set, useBank());
  const missedItems = items.filter((item) => !item.isCorrect);
  const correctCount = items.length - missedItems.length;

  return (
    <ResultPage
      title={practiceStrings.summaryTitle}
      banner={{
        gradient: [palette.band, palette.bandDeep],
        icon: 'flag',
        headline: practiceStrings.summaryBanner,
        caption: missedItems.length === 0 ? practiceStrings.noMisses : practiceStrings.hasMisses,
      }}
      percent={toPercent(correctCount, items.length)}
      tone="accent"
      figures={[
        { label: practiceStrings.correct, value: commonStrings.fraction(correctCount, items.length) },
        { label: practiceStrings.missed, value: missedItems.length },
        { label: commonStrings.xpEarned, value: `+${set.xpEarned}` },
      ]}
      missedItems={missedItems}
      offersStudyNext={set.studyNextReason !== null}
    >
      {missedItems.length > 0 && (
        <>
          <SectionTitle title={practiceStrings.missedHeading} />
          <ReviewList sessionId={set.id} items={missedItems} />
        </>
      )}
    </ResultPage>
  );
}
