import { StyleSheet } from 'react-native';

import { ListCard } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { ScoreDial } from '../../components/ScoreDial';
import { ScopeFigures, TopicRow } from '../../components/TopicRow';
import { Typography } from '../../components/Typography';
import { SPACE } from '../../constants/tokens';
import { useBank } from '../../hooks/useAppContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { type KnowledgeTest, listTestTopics } from '../../study/bank';
import type { AttemptsByQuestion } from '../../study/learner';
import { getScopeStatistics } from '../../study/statistics';

type TestProgressProps = { test: KnowledgeTest; attempts: AttemptsByQuestion };

/** Completion and accuracy of one test and each of its topics. The ring and the bars show completion. */
export function TestProgress({ test, attempts }: TestProgressProps) {
  const navigation = useAppNavigation();
  const bank = useBank();
  const statistics = getScopeStatistics(attempts, bank, test.id);
  return (
    <ListCard>
      <Row accessible style={styles.header} testID={`progress-${test.id}`}>
        <ScoreDial fraction={statistics.practicedCount / statistics.totalCount} size={40} />
        <Column gap="none" isFlexible>
          <Typography variant="section" headingLevel={3}>
            {test.name}
          </Typography>
          <ScopeFigures statistics={statistics} />
        </Column>
      </Row>
      {listTestTopics(bank, test.id).map((topic) => (
        <TopicRow
          key={topic.id}
          topic={topic}
          statistics={getScopeStatistics(attempts, bank, topic.id)}
          onPress={() => navigation.navigate('SetSetup', { scopeId: topic.id })}
        />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({ header: { padding: SPACE.lg } });
