import { memo } from 'react';

import { IconButton } from '../../components/IconButton';
import { useDispatch } from '../../hooks/useAppContext';
import { useIsBookmarked } from '../../hooks/useLearner';
import { practiceStrings } from '../../i18n/practice';
import { toggleBookmark } from '../../study/practice';

export const BookmarkButton = memo(function BookmarkButton({ questionId }: { questionId: string }) {
  const dispatch = useDispatch();
  const isBookmarked = useIsBookmarked(questionId);
  return (
    <IconButton
      icon={isBookmarked ? 'bookmark' : 'bookmark-outline'}
      label={isBookmarked ? practiceStrings.removeBookmark : practiceStrings.addBookmark}
      tone="onFill"
      onPress={() => dispatch(toggleBookmark, questionId)}
    />
  );
});
