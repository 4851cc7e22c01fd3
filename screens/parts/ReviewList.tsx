import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { Typography } from '../../components/Typography';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { examStrings } from '../../i18n/exam';
import type { SessionItem } from '../../study/session';
import { getCorrectOption, getVerdict } from './describeAnswer';

type ReviewListProps = { sessionId: string; items: SessionItem[]; showsExplanations?: boolean };

/** Each row opens the question with its full explanation. */
export function ReviewList({ sessionId, items, showsExplanations }: ReviewListProps) {
  const navigation = useAppNavigation();

  function renderRow(item: SessionItem) {
    const { question, chosenIndex, isCorrect } = item;
    const wrongOption = chosenIndex === null || isCorrect ? undefined : question.options[chosenIndex];
    const { label, tone } = getVerdict(item);
    return (
      <ListRow
        key={question.id}
        title={question.stem}
        onPress={() => navigation.navigate('Explanation', { questionId: question.id, sessionId })}
        testID="review-item"
      >
        {showsExplanations && (
          <>
            <Typography variant="tag" tone={tone}>
              {wrongOption === undefined ? label : examStrings.wrongAnswer(wrongOption)}
            </Typography>
            <Typography>{examStrings.correctAnswer(getCorrectOption(item))}</Typography>
            <Typography variant="caption" tone="secondary">
              {question.explanation}
            </Typography>
          </>
        )}
      </ListRow>
    );
  }

  return <PagedList items={items} renderItems={(visibleItems) => <ListCard>{visibleItems.map(renderRow)}</ListCard>} />;
}
