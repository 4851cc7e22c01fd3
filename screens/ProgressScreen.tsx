import { ActivityChart } from '../components/ActivityChart';
import { Card, ListCard } from '../components/Card';
import { Deferred } from '../components/Deferred';
import { EmptyNotice } from '../components/EmptyNotice';
import { FigureStrip } from '../components/FigureStrip';
import { Column, Row } from '../components/Layout';
import { ListRow } from '../components/ListRow';
import { PagedList } from '../components/PagedList';
import { PillButton } from '../components/PillButton';
import { ScoreDial } from '../components/ScoreDial';
import { SectionTitle } from '../components/SectionTitle';
import { Typography } from '../components/Typography';
import { getScopeIcon } from '../constants/scopeIcons';
import { useBank } from '../hooks/useAppContext';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useLearner } from '../hooks/useLearner';
import { commonStrings } from '../i18n/common';
import { formatPercent, formatShortDate } from '../i18n/format';
import { progressStrings } from '../i18n/progress';
import { listRecentActivity } from '../study/activity';
import { ALL_TOPICS, TEST_IDS } from '../study/bank';
import { shiftDay, toLocalDate } from '../study/day';
import { listSubmittedExams } from '../study/exam';
import { getScopeStatistics, listWeakestTopics } from '../study/statistics';
import { getCurrentStreak } from '../study/streak';
import { ExamHistoryList } from './parts/ExamHistoryList';
import { Page } from './parts/Page';
import { ReadinessList } from './parts/ReadinessList';
import { TestProgress } from './parts/TestProgress';

const CHART_DAY_COUNT = 30;
const FIRST_HISTORY_PAGE_SIZE = 3;

export function ProgressScreen() {
  const navigation = useAppNavigation();
  const bank = useBank();
  const { learner, today } = useLearner();

  if (Object.keys(learner.dayActivity).length === 0) {
    return (
      <Page title={commonStrings.drawer.Progress}>
        <EmptyNotice icon="stats-chart-outline" title={progressStrings.empty} message={progressStrings.emptyAdvice}>
          <PillButton
            label={progressStrings.goPractice}
            onPress={() => navigation.navigate('Main', { screen: 'Practice' })}
          />
        </EmptyNotice>
      </Page>
    );
  }

  const { attempts, profile } = learner;
  const overall = getScopeStatistics(attempts, bank, ALL_TOPICS);
  const weakestTopics = listWeakestTopics(attempts, bank);
  const exams = listSubmittedExams(learner);

  return (
    <Page title={commonStrings.drawer.Progress}>
      <Card>
        <Row gap="lg">
          <ScoreDial fraction={(overall.accuracyPercent ?? 0) / 100} size={92}>
            <Typography variant="title" testID="overall-accuracy">
              {formatPercent(overall.accuracyPercent)}
            </Typography>
          </ScoreDial>
          <Column gap="xs" isFlexible>
            <Typography variant="section" headingLevel={2}>
              {progressStrings.overall}
            </Typography>
            <Typography variant="caption" tone="secondary">
              {overall.attemptedCount === 0
                ? progressStrings.noAnswers
                : progressStrings.overallCaption(overall.correctCount, overall.attemptedCount, overall.isExamOnly)}
            </Typography>
          </Column>
        </Row>
        <FigureStrip
          figures={[
            {
              label: progressStrings.practiced,
              value: commonStrings.fraction(overall.practicedCount, overall.totalCount),
            },
            { label: progressStrings.currentStreak, value: getCurrentStreak(profile, today), testID: 'current-streak' },
            { label: progressStrings.bestStreak, value: profile.bestStreak, testID: 'best-streak' },
          ]}
        />
      </Card>

      <ReadinessList testIds={TEST_IDS} />

      <Deferred>
        {weakestTopics.length > 0 && (
          <>
            <SectionTitle title={progressStrings.weakest} />
            <ListCard>
              {weakestTopics.map(({ topic, statistics }) => (
                <ListRow
                  key={topic.id}
                  icon={getScopeIcon(topic.id)}
                  tone="amber"
                  title={topic.name}
                  caption={progressStrings.weakTopic(
                    formatPercent(statistics.accuracyPercent),
                    statistics.attemptedCount - statistics.correctCount,
                    statistics.isExamOnly,
                  )}
                  onPress={() => navigation.navigate('SetSetup', { scopeId: topic.id, filter: 'missed' })}
                  testID="weak-topic"
                />
              ))}
            </ListCard>
          </>
        )}

        <SectionTitle title={progressStrings.activity(CHART_DAY_COUNT)} />
        <ActivityChart
          days={listRecentActivity(learner, today, CHART_DAY_COUNT)}
          firstDayLabel={formatShortDate(toLocalDate(shiftDay(today, 1 - CHART_DAY_COUNT)))}
        />

        <SectionTitle title={progressStrings.examHistory} />
        {exams.length > 0 ? (
          <PagedList
            items={exams}
            firstPageSize={FIRST_HISTORY_PAGE_SIZE}
            renderItems={(visibleExams) => <ExamHistoryList exams={visibleExams} />}
          />
        ) : (
          <ListCard>
            <ListRow
              icon="document-text-outline"
              title={progressStrings.noExams}
              caption={progressStrings.noExamsAdvice}
              onPress={() => navigation.navigate('Main', { screen: 'Exam' })}
            />
          </ListCard>
        )}

        <SectionTitle title={progressStrings.byTest} />
        {bank.tests.map((test) => (
          <TestProgress key={test.id} test={test} attempts={attempts} />
        ))}
      </Deferred>
    </Page>
  );
}
