/** Each method takes one step on an SimulationDriver. A step that answers nothing ends the session. */
import { EVIDENCE_GAP_MS, getLatestAttempt } from '../../study/attempts';
import { listScopeQuestions } from '../../study/bank';
import { DEFAULT_SET_SIZE } from '../../study/practice';
import { createRecheckRequest, getReadiness } from '../../study/readiness';
import { filterQuestions } from '../../study/statistics';
import { selectStudyNext } from '../../study/studyNext';

function listQuestions({ learner, questions }, filter) {
  return filterQuestions(learner, questions, filter);
}

function excludeRecentQuestions({ learner, time }, answeredQuestions) {
  return answeredQuestions.filter(
    ({ id }) => time - Date.parse(getLatestAttempt(learner.attempts, id).answeredAt) >= EVIDENCE_GAP_MS,
  );
}

function completeShuffledSet(driver, questions) {
  driver.completeSet({ questionIds: questions.map(({ id }) => id), size: DEFAULT_SET_SIZE, isShuffled: true });
}

export function practiceShuffled(driver) {
  completeShuffledSet(driver, driver.questions);
}

export function practiceUnanswered(driver) {
  completeShuffledSet(driver, listQuestions(driver, 'unanswered'));
}

export function retryMissesAtOnce(driver) {
  practiceUnanswered(driver);
  while (listQuestions(driver, 'missed').length > 0) completeShuffledSet(driver, listQuestions(driver, 'missed'));
}

/** The strongest selection bias: every retry counts as evidence, and a correct answer is never asked again. */
export function retryMissesHoursLater(driver) {
  const dueMisses = excludeRecentQuestions(driver, listQuestions(driver, 'missed'));
  completeShuffledSet(driver, dueMisses.length > 0 ? dueMisses : listQuestions(driver, 'unanswered'));
}

/** When both filters are empty, a shuffled set finds new misses. */
export function practiceUnansweredThenMissed(driver) {
  const filter = ['unanswered', 'missed', 'all'].find((candidate) => listQuestions(driver, candidate).length > 0);
  completeShuffledSet(driver, listQuestions(driver, filter));
}

export function followStudyNext(driver) {
  const { bank, now } = driver.context;
  const { questionIds, reason } = selectStudyNext(driver.learner.attempts, bank, driver.testIds, now);
  driver.completeSet({ questionIds, isShuffled: false, studyNextReason: reason });
}

/** Bypasses the cooldown: after one pass, each session repeats every first-try miss before Study next. */
export function repeatFirstMisses(driver) {
  const firstMisses = driver.questions.filter(({ id }) => driver.learner.attempts[id]?.[0].correct === false);
  const dueMisses = excludeRecentQuestions(driver, firstMisses);
  if (listQuestions(driver, 'unanswered').length > 0) practiceUnanswered(driver);
  else if (dueMisses.length > 0) completeShuffledSet(driver, dueMisses);
  else followStudyNext(driver);
}

/** Does what a press on the first test's readiness row does. 'returnLater' ends the session. */
export function followAdvice(driver) {
  const {
    learner,
    testIds: [testId],
  } = driver;
  const { bank, now } = driver.context;
  const { kind, topicId } = getReadiness(learner, bank, testId, now).advice;
  const listTopicQuestions = (filter) => filterQuestions(learner, listScopeQuestions(bank, topicId), filter);
  if (kind === 'answerUnseen') completeShuffledSet(driver, listTopicQuestions('unanswered'));
  else if (kind === 'fixMisses') completeShuffledSet(driver, listTopicQuestions('missed'));
  else if (kind === 'recheck')
    driver.completeSet(createRecheckRequest(learner.attempts, bank, { testId, topicId }, now));
  else if (kind === 'takeExam') driver.completeExam(testId);
}

export function takeExams(driver) {
  for (const testId of driver.testIds) driver.completeExam(testId);
}
