import { countMatches, sumValues } from '../utils/collections';
import { ALL_TOPICS, type BadgeDef, type BadgeRuleType, type Bank } from './bank';
import type { ExamSession, Learner, RuleContext } from './learner';
import { getScopeStatistics } from './statistics';

/** A badge is earned when `current` reaches `target`. */
export type BadgeProgress = { current: number; target: number; unit: 'count' | 'percent' };

function listPassedExams(learner: Learner): ExamSession[] {
  return Object.values(learner.examSessions).filter((exam) => exam.passed);
}

function getBestGeneralKnowledgeScore(learner: Learner): number {
  const exams = Object.values(learner.examSessions).filter((exam) => exam.testId === 'GK');
  return Math.max(0, ...exams.map((exam) => exam.correctCount));
}

const BADGE_COUNTERS: Record<Exclude<BadgeRuleType, 'testMastered'>, (learner: Learner, bank: Bank) => number> = {
  setsCompleted: (learner) => countMatches(Object.values(learner.practiceSets), (set) => set.status === 'done'),
  questionsAnswered: (learner, bank) => countMatches(bank.questions, ({ id }) => id in learner.attempts),
  streak: (learner) => learner.profile.bestStreak,
  examsPassed: (learner) => listPassedExams(learner).length,
  testsPassed: (learner) => new Set(listPassedExams(learner).map((exam) => exam.testId)).size,
  perfectExam: getBestGeneralKnowledgeScore,
  cardsReviewed: (learner) => sumValues(Object.values(learner.dayActivity).map((day) => day.cardsReviewed)),
  cardsSeen: (learner, bank) => countMatches(bank.cards, ({ id }) => id in learner.cardStates),
  xp: (learner) => learner.profile.xpTotal,
};

/** Progress toward mastery is the answered count until every question is answered, then the accuracy. */
function getMasteryProgress(learner: Learner, bank: Bank, badge: BadgeDef): BadgeProgress {
  const statistics = getScopeStatistics(learner.attempts, bank, badge.testId ?? ALL_TOPICS);
  const { attemptedCount, correctCount, totalCount } = statistics;
  if (attemptedCount < totalCount) return { current: attemptedCount, target: totalCount, unit: 'count' };
  return { current: Math.floor((correctCount * 100) / totalCount), target: badge.threshold, unit: 'percent' };
}

export function getBadgeProgress(learner: Learner, bank: Bank, badge: BadgeDef): BadgeProgress {
  if (badge.ruleType === 'testMastered') return getMasteryProgress(learner, bank, badge);
  return { current: BADGE_COUNTERS[badge.ruleType](learner, bank), target: badge.threshold, unit: 'count' };
}

export function awardBadges(learner: Learner, { bank, now }: RuleContext): Learner {
  const earnedBadges = bank.badges.filter((badge) => {
    if (badge.id in learner.badgeAwards) return false;
    const { current, target } = getBadgeProgress(learner, bank, badge);
    return current >= target;
  });
  if (earnedBadges.length === 0) return learner;

  const badgeAwards = { ...learner.badgeAwards };
  for (const { id } of earnedBadges) badgeAwards[id] = { badgeId: id, earnedAt: now.toISOString(), celebrated: false };
  return { ...learner, badgeAwards };
}

export function listUncelebratedBadges(learner: Learner, bank: Bank): BadgeDef[] {
  return bank.badges.filter((badge) => learner.badgeAwards[badge.id]?.celebrated === false);
}

export function markBadgesCelebrated(learner: Learner): Learner {
  const pendingAwards = Object.values(learner.badgeAwards).filter((award) => !award.celebrated);
  if (pendingAwards.length === 0) return learner;

  const badgeAwards = { ...learner.badgeAwards };
  for (const award of pendingAwards) badgeAwards[award.badgeId] = { ...award, celebrated: true };
  return { ...learner, badgeAwards };
}
