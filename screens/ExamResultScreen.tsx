import { useState } from 'react';

import { Card } from '../components/Card';
import { ChoiceGroup } from '../components/ChoiceGroup';
import { Column, Row } from '../components/Layout';
import { Meter } from '../components/Meter';
import { SectionTitle } from '../components/SectionTitle';
import { Typography } from '../components/Typography';
import { useBank } from '../hooks/useAppContext';
import { usePalette } from '../hooks/usePalette';
import { commonStrings } from '../i18n/common';
import { examStrings } from '../i18n/exam';
import { formatElapsed } from '../i18n/format';
import { practiceStrings } from '../i18n/practice';
import { getScopeName } from '../study/bank';
import { getExamXp, listTopicScores } from '../study/exam';
import { getPassCount } from '../study/examFormat';
import type { ExamSession } from '../study/learner';
import { listSessionItems } from '../study/session';
import { ResultPage } from './parts/ResultPage';
import { ReviewList } from './parts/ReviewList';

export function ExamResultScreen({ exam }: { exam: ExamSession }) {
  const bank = useBank();
  const palette = usePalette();
  const items = listSessionItems(exam, bank);
  const missedItems = items.filter((item) => !item.isCorrect);
  const [showsAll, setShowsAll] = useState(missedItems.length === 0);
  const examLength = exam.questionIds.length;
  const caption = examStrings.resultCaption(getScopeName(bank, exam.testId), getPassCount(examLength), examLength);

  return (
    <ResultPage
      title={examStrings.resultTitle}
      banner={
        exam.passed
          ? {
              gradient: [palette.rightFill, palette.rightFillDeep],
              icon: 'checkmark-circle',
              headline: examStrings.pass,
              caption,
            }
          : {
              gradient: [palette.band, palette.bandDeep],
              icon: 'refresh',
              headline: examStrings.notYet,
              caption,
            }
      }
      percent={exam.percent}
      tone={exam.passed ? 'right' : 'amber'}
      figures={[
        { label: practiceStrings.correct, value: commonStrings.fraction(exam.correctCount, examLength) },
        { label: examStrings.time, value: formatElapsed(exam.elapsedMs) },
        { label: commonStrings.xpEarned, value: `+${getExamXp(exam.passed)}` },
      ]}
      missedItems={missedItems}
    >
      <SectionTitle title={examStrings.byTopic} />
      <Card>
        {listTopicScores(exam, bank).map(({ topic, correctCount, totalCount }) => (
          <Column key={topic.id} accessible gap="xs">
            <Row alignment="spread" gap="xs">
              <Typography>{topic.name}</Typography>
              <Typography variant="label">{commonStrings.fraction(correctCount, totalCount)}</Typography>
            </Row>
            <Meter
              value={correctCount}
              max={totalCount}
              tone={correctCount >= getPassCount(totalCount) ? 'right' : 'amber'}
            />
          </Column>
        ))}
      </Card>

      <SectionTitle title={examStrings.review} />
      {missedItems.length > 0 && (
        <ChoiceGroup
          label={examStrings.review}
          choices={[
            { value: false, label: examStrings.reviewMissed(missedItems.length) },
            { value: true, label: examStrings.reviewAll(items.length) },
          ]}
          selectedValue={showsAll}
          onSelect={setShowsAll}
        />
      )}
      <ReviewList sessionId={exam.id} items={showsAll ? items : missedItems} showsExplanations />
    </ResultPage>
  );
}
