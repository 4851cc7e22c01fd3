import { sumValues } from '../utils/collections';
import { type RandomSource, shuffleItems } from '../utils/random';
import { type Bank, listScopeQuestions, listTestTopics, type Question, type TestId } from './bank';

export const EXAM_LENGTHS: Record<TestId, number> = { GK: 50, AB: 25, CV: 20 };
export const PASS_MARK_PERCENT = 80;

export function getPassCount(questionCount: number): number {
  return Math.ceil((questionCount * PASS_MARK_PERCENT) / 100);
}

/** `inExamPool` applies to General Knowledge only; the other exams draw from all their questions. */
export function listExamPool(bank: Bank, testId: TestId): Question[] {
  return listScopeQuestions(bank, testId).filter((question) => testId !== 'GK' || question.inExamPool);
}

/** Splits `total` in proportion to `weights` by the largest remainder method. */
export function apportionByWeight(weights: number[], total: number): number[] {
  const weightSum = sumValues(weights);
  const floors = weights.map((weight) => Math.floor((weight * total) / weightSum));
  const roundedUpIndexes = weights
    .map((weight, index) => ({ index, remainder: (weight * total) % weightSum }))
    .sort((first, second) => second.remainder - first.remainder || first.index - second.index)
    .slice(0, total - sumValues(floors))
    .map(({ index }) => index);
  return floors.map((floor, index) => (roundedUpIndexes.includes(index) ? floor + 1 : floor));
}

export function drawExamQuestions(bank: Bank, testId: TestId, random: RandomSource): Question[] {
  const pool = listExamPool(bank, testId);
  const topicPools = listTestTopics(bank, testId).map((topic) => pool.filter(({ topicId }) => topicId === topic.id));
  const poolSizes = topicPools.map((topicPool) => topicPool.length);
  const drawCounts = apportionByWeight(poolSizes, EXAM_LENGTHS[testId]);
  const drawn = topicPools.flatMap((topicPool, index) => shuffleItems(topicPool, random).slice(0, drawCounts[index]));
  return shuffleItems(drawn, random);
}
