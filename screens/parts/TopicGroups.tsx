import { memo, useState } from 'react';

import { ListCard } from '../../components/Card';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { DeferredTail } from '../../components/Deferred';
import { ListRow } from '../../components/ListRow';
import { TestHeading } from '../../components/TestHeading';
import { TopicRow } from '../../components/TopicRow';
import { getScopeIcon } from '../../constants/scopeIcons';
import { useBank } from '../../hooks/useAppContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLearner } from '../../hooks/useLearner';
import { commonStrings } from '../../i18n/common';
import { learnStrings } from '../../i18n/learn';
import { practiceStrings } from '../../i18n/practice';
import { ALL_TOPICS, listScopeQuestions, listTestTopics, type ScopeId } from '../../study/bank';
import { QUESTION_FILTERS, type QuestionFilter } from '../../study/learner';
import { listTestsChosenFirst } from '../../study/settings';
import { filterQuestions, getScopeStatistics } from '../../study/statistics';

const FILTER_CHOICES = QUESTION_FILTERS.map((value) => ({
  value,
  label: practiceStrings.filters[value],
  testID: `filter-${value}`,
}));

export const TopicGroups = memo(function TopicGroups() {
  const navigation = useAppNavigation();
  const bank = useBank();
  const { learner } = useLearner();
  const [filter, setFilter] = useState<QuestionFilter>('all');

  const openSetup = (scopeId: ScopeId) => navigation.navigate('SetSetup', { scopeId, filter });

  function describeMatches(scopeId: ScopeId): string | undefined {
    if (filter === 'all') return undefined;
    const matches = filterQuestions(learner, listScopeQuestions(bank, scopeId), filter);
    return practiceStrings.matchCount(matches.length, practiceStrings.filters[filter]);
  }

  return (
    <>
      <ListCard>
        <ListRow
          icon="book-outline"
          title={learnStrings.title}
          caption={learnStrings.caption}
          onPress={() => navigation.navigate('StudyGuide')}
        />
      </ListCard>
      <ChoiceGroup
        label={practiceStrings.filterGroup}
        choices={FILTER_CHOICES}
        selectedValue={filter}
        onSelect={setFilter}
      />
      {(filter === 'missed' || filter === 'bookmarked') && (
        <ListCard>
          <ListRow
            icon={getScopeIcon(ALL_TOPICS)}
            title={commonStrings.allTopics}
            caption={describeMatches(ALL_TOPICS)}
            onPress={() => openSetup(ALL_TOPICS)}
          />
        </ListCard>
      )}
      <DeferredTail firstPaintCount={1}>
        {listTestsChosenFirst(bank, learner.settings).map((test) => (
          <ListCard key={test.id}>
            <TestHeading name={test.name} actionLabel={practiceStrings.wholeTest} onPress={() => openSetup(test.id)} />
            {listTestTopics(bank, test.id).map((topic) => (
              <TopicRow
                key={topic.id}
                topic={topic}
                statistics={getScopeStatistics(learner.attempts, bank, topic.id)}
                note={describeMatches(topic.id)}
                onPress={() => openSetup(topic.id)}
                testID={`topic-${topic.id}`}
              />
            ))}
          </ListCard>
        ))}
      </DeferredTail>
    </>
  );
});
