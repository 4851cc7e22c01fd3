import { markBadgesCelebrated } from '../../../study/badges';
import { listScopeQuestions } from '../../../study/bank';
import { startExam } from '../../../study/exam';
import { updateSettings } from '../../../study/settings';
import { StudyDriver } from '../../unit/study/support/studyDriver';
import { bank, START_TIME } from './AppDriver';

export const cargoQuestions = listScopeQuestions(bank, 'cargo');

/** Returns a StudyDriver at START_TIME whose learner has acknowledged the disclaimer. */
export function createStudyDriver(settings = {}) {
  const study = new StudyDriver();
  study.setClock(START_TIME);
  study.dispatch(updateSettings, { disclaimerAck: true, contentVersion: bank.version, ...settings });
  return study;
}

/** Returns the learner after `playHistory(study)`, with every badge already celebrated. */
export function seedLearner(playHistory, settings) {
  const study = createStudyDriver(settings);
  playHistory(study);
  study.dispatch(markBadgesCelebrated);
  return study.learner;
}

/** Returns a learner who answered one question on each of `days`. */
export function seedActiveDays(days) {
  return seedLearner((study) => {
    for (const day of days) {
      study.setDay(day);
      study.answerQuestions(1);
    }
  });
}

/** Returns the `openApp` options for an unanswered set of the first `questionCount` Cargo questions. */
export function seedOpenSet(questionCount, study = createStudyDriver()) {
  study.startOrderedSet(cargoQuestions.slice(0, questionCount));
  return { learner: study.learner, path: `/practice/sets/${study.activeSet.id}` };
}

/** Returns the `openApp` options for an exam in progress, and the exam. See `StudyDriver.answerExam`. */
export function seedOpenExam(testId, answerCounts = {}, study = createStudyDriver()) {
  study.dispatch(startExam, testId);
  study.answerExam(answerCounts);
  return { learner: study.learner, path: `/exam/${study.openExam.id}`, exam: study.openExam };
}

/** Returns the `openApp` options for an exam's result, and the exam. */
export function seedExamResult(testId, answerCounts) {
  const study = createStudyDriver();
  const exam = study.completeExam(testId, answerCounts);
  study.dispatch(markBadgesCelebrated);
  return { learner: study.learner, path: `/exam/${exam.id}`, exam };
}
