import { getDayActivity } from '../../../../study/activity';
import { awardBadges } from '../../../../study/badges';
import { ALL_TOPICS, getQuestion } from '../../../../study/bank';
import { toDay } from '../../../../study/day';
import { getDeckStatus, rateCard } from '../../../../study/deck';
import { chooseExamAnswer, findOpenExam, goToExamQuestion, startExam, submitExam } from '../../../../study/exam';
import { createEmptyLearner } from '../../../../study/learner';
import { advanceSet, answerQuestion, findActiveSet, startSet } from '../../../../study/practice';
import { filterQuestions } from '../../../../study/statistics';
import { getCurrentStreak } from '../../../../study/streak';
import { createSeededRandom } from '../../../standIns/seededRandom';
import { bank, getOptionIndex } from '../../../support/bank';

export { bank };

export function listIds(items) {
  return items.map((item) => item.id);
}

export function getWrongIndex(question) {
  return getOptionIndex(question, false);
}

function freezeRecursively(value) {
  if (!Object.isFrozen(value)) Object.values(Object.freeze(value)).forEach(freezeRecursively);
  return value;
}

/** Applies rules as the learner store does, on a settable clock. The learner is frozen, so a mutating rule throws. */
export class StudyDriver {
  learner = freezeRecursively(createEmptyLearner());
  now = new Date('2027-01-07T12:00');

  constructor(seed = 1) {
    this.random = createSeededRandom(seed);
  }

  get today() {
    return toDay(this.now);
  }

  get todayActivity() {
    return getDayActivity(this.learner, this.today);
  }

  get xpTotal() {
    return this.learner.profile.xpTotal;
  }

  get displayedStreak() {
    return getCurrentStreak(this.learner.profile, this.today);
  }

  get activeSet() {
    return findActiveSet(this.learner);
  }

  get openExam() {
    return findOpenExam(this.learner);
  }

  /** `dateTime` is local time unless it has a UTC offset. */
  setClock(dateTime) {
    this.now = new Date(dateTime);
  }

  /** Sets the clock to local noon on `day`. */
  setDay(day) {
    this.setClock(`${day}T12:00`);
  }

  advanceDay() {
    this.now = new Date(this.now.getFullYear(), this.now.getMonth(), this.now.getDate() + 1, this.now.getHours());
  }

  dispatch(rule, ...args) {
    const context = { bank, now: this.now, random: this.random };
    const next = rule(this.learner, context, ...args);
    if (next !== this.learner) this.learner = freezeRecursively(awardBadges(next, context));
  }

  /** Asserts that `rule` returns the same learner object, which the store neither commits nor saves. */
  expectRefusal(rule, ...args) {
    const previous = this.learner;
    this.dispatch(rule, ...args);
    expect(this.learner).toBe(previous);
  }

  /** Replaces the learner with its JSON round trip, as a restart does. */
  reloadLearner() {
    this.learner = freezeRecursively(JSON.parse(JSON.stringify(this.learner)));
  }

  listFilteredIds(filter, questions = bank.questions) {
    return listIds(filterQuestions(this.learner, questions, filter));
  }

  startOrderedSet(questions) {
    this.dispatch(startSet, { questionIds: listIds(questions), isShuffled: false });
  }

  /** Answers the first `correctCount` of `questions` correctly and the rest wrongly. Returns the finished set. */
  completeSet(questions, { correctCount = questions.length } = {}) {
    this.startOrderedSet(questions);
    const { id } = this.activeSet;
    questions.forEach((question, index) => {
      this.dispatch(answerQuestion, question.id, getOptionIndex(question, index < correctCount));
      this.dispatch(advanceSet, question.id);
    });
    return this.learner.practiceSets[id];
  }

  /** Correctly answers the first `questionCount` questions of the bank. */
  answerQuestions(questionCount) {
    this.completeSet(bank.questions.slice(0, questionCount));
  }

  getExamQuestion(index) {
    return getQuestion(bank, this.openExam.questionIds[index]);
  }

  /** Answers the open exam from its first question: correct answers, then wrong ones. The rest stay blank. */
  answerExam({ correctCount = 0, wrongCount = 0 }) {
    for (let index = 0; index < correctCount + wrongCount; index += 1) {
      const question = this.getExamQuestion(index);
      this.dispatch(goToExamQuestion, index);
      this.dispatch(chooseExamAnswer, question.id, getOptionIndex(question, index < correctCount));
    }
  }

  /** Returns the submitted exam. */
  submitOpenExam() {
    const { id } = this.openExam;
    this.dispatch(submitExam);
    return this.learner.examSessions[id];
  }

  /** Starts, answers and submits an exam. Returns the submitted exam. */
  completeExam(testId, answerCounts = {}) {
    this.dispatch(startExam, testId);
    this.answerExam(answerCounts);
    return this.submitOpenExam();
  }

  getDeckStatus(deckId = ALL_TOPICS) {
    return getDeckStatus(this.learner, bank, deckId, this.today);
  }

  /** Rates cards in queue order until `maxCount` are rated or the queue is empty. Returns the rated cards. */
  reviewCards(maxCount, { rating = 'good', deckId = ALL_TOPICS } = {}) {
    const ratedCards = [];
    while (ratedCards.length < maxCount) {
      const { nextCard } = this.getDeckStatus(deckId);
      if (!nextCard) break;
      this.dispatch(rateCard, nextCard.id, rating);
      ratedCards.push(nextCard);
    }
    return ratedCards;
  }
}
