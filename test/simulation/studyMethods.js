/** Each method takes one step on an SimulationDriver. A step that answers nothing ends the session. */
import { EVIDENCE_GAP_MS, getLatestAttempt } from '../../study/attempts';
import { DEFAULT_SET_SIZE } from '../../study/practice';
import { filterQuestions } from '../../study/statistics';
import { selectStudyNext } from '../../study/studyNext';

function listQuestions({ learner, questions }, filter) {
  return filterQuestions(learner, questions, filter);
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
  const dueMisses = listQuestions(driver, 'missed').filter(
    ({ id }) => driver.time - Date.parse(getLatestAttempt(driver.learner.attempts, id).answeredAt) >= EVIDENCE_GAP_MS,
  );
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

export function takeExams(driver) {
  for (const testId of driver.testIds) driver.completeExam(testId);
}
