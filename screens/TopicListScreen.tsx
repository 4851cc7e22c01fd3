import { useDeferredValue, useRef, useState } from 'react';

import { Glyph } from '../components/Glyph';
import { IconButton } from '../components/IconButton';
import { Spinner } from '../components/Spinner';
import { TextField } from '../components/TextField';
import { useSearch } from '../hooks/useSearch';
import { commonStrings } from '../i18n/common';
import { searchStrings } from '../i18n/learn';
import { Page } from './parts/Page';
import { SearchResults } from './parts/SearchResults';
import { TopicGroups } from './parts/TopicGroups';

export function TopicListScreen() {
  const { value: search, load: buildSearchIndex } = useSearch();
  const [input, setInput] = useState('');
  const query = useDeferredValue(input.trim());
  const openedQuestionIds = useRef(new Set<string>());

  function changeInput(text: string): void {
    // Assistive technology can set the text without focusing the field.
    buildSearchIndex();
    setInput(text);
  }

  function renderBody() {
    if (query === '') return <TopicGroups />;
    return search ? <SearchResults query={query} search={search} openedQuestionIds={openedQuestionIds} /> : <Spinner />;
  }

  return (
    <Page title={commonStrings.drawer.Practice}>
      <TextField
        label={searchStrings.label}
        placeholder={searchStrings.placeholder}
        value={input}
        onChangeText={changeInput}
        onFocus={buildSearchIndex}
        autoCapitalize="none"
        enterKeyHint="search"
        leading={<Glyph name="search" tone="secondary" />}
        trailing={
          input !== '' && (
            <IconButton icon="close" label={searchStrings.clear} tone="secondary" onPress={() => setInput('')} />
          )
        }
        testID="search"
      />
      {renderBody()}
    </Page>
  );
}
