import { memo, type RefObject } from 'react';

import { ListCard } from '../../components/Card';
import { EmptyNotice } from '../../components/EmptyNotice';
import { ListRow } from '../../components/ListRow';
import { LiveText } from '../../components/LiveText';
import { PagedList } from '../../components/PagedList';
import { PillButton } from '../../components/PillButton';
import type { GlyphName } from '../../constants/iconNames';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { searchStrings } from '../../i18n/learn';
import type { SearchKind, StudyDocument } from '../../study/searchDocuments';
import { MAX_QUERY_LENGTH, type TextSearch } from '../../utils/textSearch';
import { useSetLauncher } from './useSetLauncher';

const KIND_ICONS: Record<SearchKind, GlyphName> = {
  term: 'text-outline',
  primer: 'book-outline',
  question: 'help-circle-outline',
  card: 'albums-outline',
};

type SearchResultsProps = {
  query: string;
  search: TextSearch<StudyDocument>;
  /** The questions whose answer was opened from any search on this screen. */
  openedQuestionIds: RefObject<Set<string>>;
};

export const SearchResults = memo(function SearchResults({ query, search, openedQuestionIds }: SearchResultsProps) {
  const navigation = useAppNavigation();
  const { launchSet, replaceDialog } = useSetLauncher();

  if (query.length > MAX_QUERY_LENGTH) {
    return (
      <EmptyNotice
        icon="search"
        title={searchStrings.tooLong}
        message={searchStrings.tooLongAdvice(MAX_QUERY_LENGTH)}
      />
    );
  }
  const results = search(query);
  if (results.length === 0)
    return <EmptyNotice icon="search" title={searchStrings.noResults} message={searchStrings.noResultsAdvice} />;

  function openResult({ kind, itemId }: StudyDocument): void {
    switch (kind) {
      case 'term':
        return navigation.navigate('Term', { termId: itemId });
      case 'primer':
        return navigation.navigate('Primer', { topicId: itemId });
      case 'question':
        openedQuestionIds.current.add(itemId);
        return navigation.navigate('Explanation', { questionId: itemId });
      case 'card':
        return navigation.navigate('CardBrowse', { source: itemId });
    }
  }

  const questionIds = results.filter((result) => result.kind === 'question').map((result) => result.itemId);
  return (
    <>
      <LiveText variant="chip" tone="secondary">
        {searchStrings.resultCount(results.length)}
      </LiveText>
      {questionIds.length > 0 && (
        <PillButton
          label={searchStrings.practice(questionIds.length)}
          onPress={() =>
            launchSet({ questionIds, isShuffled: true, assistedQuestionIds: [...openedQuestionIds.current] })
          }
        />
      )}
      <PagedList
        items={results}
        renderItems={(visibleResults) => (
          <ListCard>
            {/* Rows are keyed by position, so that each keystroke updates them instead of mounting new ones. */}
            {visibleResults.map((result, index) => (
              <ListRow
                key={index}
                icon={KIND_ICONS[result.kind]}
                title={result.title}
                caption={searchStrings.kinds[result.kind]}
                onPress={() => openResult(result)}
                testID="search-result"
              />
            ))}
          </ListCard>
        )}
      />
      {replaceDialog}
    </>
  );
});
