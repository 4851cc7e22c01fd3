import { getQuestion } from '../../study/bank';
import { chooseExamAnswer, findOpenExam, goToExamQuestion, startExam, submitExam } from '../../study/exam';
import { createEmptyLearner } from '../../study/learner';
import { advanceSet, answerQuestion, findActiveSet, startSet } from '../../study/practice';
import { getOptionIndex } from '../support/bank';
import { drawUniform } from './learnerTraits';

const ANSWER_DURATION_RANGE_MS = [25_000, 70_000];

/** Answers sets and exams from `memory` through the app's own rules, on a simulated clock. */
export class SimulationDriver {
  learner = createEmptyLearner();
  time = 0;
  answerCount = 0;

  constructor({ bank, testIds, memory, random }) {
    this.bank = bank;
    this.testIds = testIds;
    this.memory = memory;
    this.random = random;
    this.questions = bank.questions.filter(({ testId }) => testIds.includes(testId));
  }

  get context() {
    return { bank: this.bank, now: new Date(this.time), random: this.random };
  }

  /** Does nothing when `request` has no questions. */
  completeSet(request) {
    this.learner = startSet(this.learner, this.context, request);
    for (const questionId of findActiveSet(this.learner)?.questionIds ?? []) {
      const question = getQuestion(this.bank, questionId);
      const chosenIndex = this.#chooseOption(question);
      this.learner = answerQuestion(this.learner, this.context, questionId, chosenIndex);
      this.memory.readExplanation(question, this.time);
      this.learner = advanceSet(this.learner, this.context, questionId);
    }
  }

  /** After submitting, the learner reads the explanations of the missed questions. */
  completeExam(testId) {
    this.learner = startExam(this.learner, this.context, testId);
    const missedQuestions = [];
    for (const [index, questionId] of findOpenExam(this.learner).questionIds.entries()) {
      const question = getQuestion(this.bank, questionId);
      const chosenIndex = this.#chooseOption(question);
      this.learner = goToExamQuestion(this.learner, this.context, index);
      this.learner = chooseExamAnswer(this.learner, this.context, questionId, chosenIndex);
      if (chosenIndex !== question.correctIndex) missedQuestions.push(question);
    }
    this.learner = submitExam(this.learner, this.context);
    for (const question of missedQuestions) this.memory.readExplanation(question, this.time);
  }

  #chooseOption(question) {
    this.time += drawUniform(ANSWER_DURATION_RANGE_MS, this.random);
    this.answerCount += 1;
    const isCorrect = this.random.nextFloat() < this.memory.getBankProbability(question, this.time);
    return getOptionIndex(question, isCorrect);
  }
}
