import { IconButton } from '../../components/IconButton';
import { useDispatch } from '../../hooks/useAppContext';
import { useLearner } from '../../hooks/useLearner';
import { practiceStrings } from '../../i18n/practice';
import { toggleBookmark } from '../../study/practice';

export function BookmarkButton({ questionId }: { questionId: string }) {
  const dispatch = useDispatch();
  const isBookmarked = questionId in useLearner().learner.bookmarks;
  return (
    <IconButton
      icon={isBookmarked ? 'bookmark' : 'bookmark-outline'}
      label={isBookmarked ? practiceStrings.removeBookmark : practiceStrings.addBookmark}
      tone="onFill"
      onPress={() => dispatch(toggleBookmark, questionId)}
    />
  );
}
