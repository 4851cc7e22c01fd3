import { useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';

import { Card } from '../components/Card';
import { ChipButton } from '../components/ChipButton';
import { Deferred } from '../components/Deferred';
import { FigureStrip } from '../components/FigureStrip';
import { Grid } from '../components/Grid';
import { Column, Row } from '../components/Layout';
import { Meter } from '../components/Meter';
import { Notice } from '../components/Notice';
import { SectionTitle } from '../components/SectionTitle';
import { Shortcut } from '../components/Shortcut';
import { StatusChip } from '../components/StatusChip';
import { StudyNextCard } from '../components/StudyNextCard';
import { Typography } from '../components/Typography';
import { useBank, useDispatch, useServices } from '../hooks/useAppContext';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useLearner } from '../hooks/useLearner';
import { coachStrings, planStrings } from '../i18n/coach';
import { commonStrings } from '../i18n/common';
import { homeStrings } from '../i18n/home';
import { getDayActivity } from '../study/activity';
import { ALL_TOPICS, getScopeName } from '../study/bank';
import { getDeckStatus } from '../study/deck';
import { findOpenExam, listSubmittedExams } from '../study/exam';
import { findActiveSet } from '../study/practice';
import { getDefaultTestId, updateSettings } from '../study/settings';
import { getCurrentStreak } from '../study/streak';
import { createStudyNextRequest } from '../study/studyNext';
import { describePlan } from './parts/describePlan';
import { ExamHistoryList } from './parts/ExamHistoryList';
import { Page } from './parts/Page';
import { PlanNotice } from './parts/PlanNotice';
import { ReadinessList } from './parts/ReadinessList';
import { ResumeExamRow } from './parts/ResumeExamRow';
import { useSetLauncher } from './parts/useSetLauncher';

export function HomeScreen() {
  const navigation = useAppNavigation();
  const bank = useBank();
  const dispatch = useDispatch();
  const { installation } = useServices();
  const { learner, now, today } = useLearner();
  const { launchSet, replaceDialog } = useSetLauncher();
  const scrollRef = useRef<ScrollView>(null);

  const { profile, settings } = learner;
  const activity = getDayActivity(learner, today);
  const deck = getDeckStatus(learner, bank, ALL_TOPICS, today);
  const activeSet = findActiveSet(learner);
  const openExam = findOpenExam(learner);
  const [lastExam] = listSubmittedExams(learner);
  const hasStartedSet = Object.keys(learner.practiceSets).length > 0;
  const studyNextRequest = createStudyNextRequest(learner, bank, now);
  const { questionIds, studyNextReason: reason } = studyNextRequest;

  const launchStudyNext = () => launchSet(studyNextRequest);

  // The plan's shortcut is a screen below PlanNotice, so a new pace or warning would otherwise go unseen.
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [settings.testDate, settings.testIds]);

  return (
    <Page title={commonStrings.drawer.Home} scrollRef={scrollRef}>
      <Column gap="sm">
        <Row alignment="spread" gap="xs">
          <Typography variant="heading" headingLevel={2}>
            {profile.xpTotal === 0 ? homeStrings.firstGreeting : homeStrings.greeting}
          </Typography>
          <StatusChip tone="amber" icon="flame">
            <Typography variant="tag" tone="amber" testID="home-streak">
              {getCurrentStreak(profile, today)}
            </Typography>
            {` ${homeStrings.streakUnit}`}
          </StatusChip>
        </Row>
        <PlanNotice launchSet={launchSet} />
      </Column>

      <Card>
        <FigureStrip
          figures={[
            { label: homeStrings.xp, value: profile.xpTotal, testID: 'home-xp' },
            { label: homeStrings.cardsDue, value: deck.dueCount, testID: 'home-due' },
            { label: homeStrings.answeredToday, value: activity.questionsAnswered, testID: 'home-answered' },
          ]}
        />
        <Column gap="xs">
          <Meter
            value={activity.practiceAnswered}
            max={settings.dailyGoal}
            tone={activity.practiceAnswered >= settings.dailyGoal ? 'right' : 'accent'}
          />
          <Typography variant="caption" tone="secondary">
            {homeStrings.goal(activity.practiceAnswered, settings.dailyGoal)}
          </Typography>
        </Column>
      </Card>

      {installation.needsHomeScreenInstall && !settings.installHintDismissed && (
        <Notice
          tone="amber"
          icon="phone-portrait-outline"
          title={homeStrings.installTitle}
          message={homeStrings.installMessage}
        >
          <ChipButton
            label={homeStrings.installDismiss}
            onPress={() => dispatch(updateSettings, { installHintDismissed: true })}
          />
        </Notice>
      )}
      {openExam && <ResumeExamRow exam={openExam} />}
      <StudyNextCard
        title={hasStartedSet ? homeStrings.pickedSet(questionIds.length) : homeStrings.firstSet}
        reason={coachStrings.studyNextReason(reason, getScopeName(bank, reason.testId))}
        onPress={launchStudyNext}
      />

      <Grid>
        <Shortcut
          icon="play-outline"
          title={homeStrings.continuePractice}
          captions={[
            activeSet
              ? commonStrings.questionPosition(activeSet.currentIndex + 1, activeSet.questionIds.length)
              : homeStrings.noActiveSet,
          ]}
          onPress={activeSet ? () => navigation.navigate('PracticeSet', { setId: activeSet.id }) : launchStudyNext}
          testID="continue-practice"
        />
        <Shortcut
          icon="albums-outline"
          title={homeStrings.reviewCards(deck.dueCount)}
          captions={
            deck.newCount > 0
              ? [homeStrings.newCards(deck.newCount), homeStrings.availableToday(deck.availableNewCount)]
              : []
          }
          onPress={() => navigation.navigate('CardReview', { deckId: ALL_TOPICS })}
        />
        <Shortcut
          icon="document-text-outline"
          title={homeStrings.takeExam}
          captions={[getScopeName(bank, getDefaultTestId(settings))]}
          onPress={() => navigation.navigate('Main', { screen: 'Exam' })}
        />
        <Shortcut
          icon="calendar-outline"
          title={planStrings.title}
          captions={describePlan(settings, bank)}
          onPress={() => navigation.navigate('StudyPlan')}
        />
      </Grid>

      <Deferred>
        <ReadinessList testIds={settings.testIds} />
        {lastExam && (
          <>
            <SectionTitle title={homeStrings.lastResult} />
            <ExamHistoryList exams={[lastExam]} />
          </>
        )}
      </Deferred>
      {replaceDialog}
    </Page>
  );
}
