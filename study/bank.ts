import { memoizeByObject } from '../utils/memoizeByObject';

export const TEST_IDS = ['GK', 'AB', 'CV'] as const;
export type TestId = (typeof TEST_IDS)[number];

export type KnowledgeTest = { id: TestId; name: string; order: number };

export type Topic = { id: string; testId: TestId; name: string; order: number };

export type Question = {
  id: string;
  topicId: string;
  testId: TestId;
  stem: string;
  options: string[];
  correctIndex: number;
  explanation: string;
  /** Parallel to `options`: why each wrong option is wrong, and '' for the correct one. */
  optionNotes: string[];
  sourceRef: string;
  inExamPool: boolean;
};

export type Flashcard = { id: string; topicId: string; front: string; back: string; sourceRef: string };

export type BadgeRuleType =
  | 'setsCompleted'
  | 'questionsAnswered'
  | 'testMastered'
  | 'streak'
  | 'examsPassed'
  | 'testsPassed'
  | 'perfectExam'
  | 'cardsReviewed'
  | 'cardsSeen'
  | 'xp';

export type BadgeDef = {
  id: string;
  name: string;
  description: string;
  ruleType: BadgeRuleType;
  threshold: number;
  /** Present on `testMastered` badges. */
  testId?: TestId;
};

/** The bundled JSON, with tests and topics in display order. */
export type BankContent = {
  version: string;
  tests: KnowledgeTest[];
  topics: Topic[];
  questions: Question[];
  cards: Flashcard[];
  badges: BadgeDef[];
};

/** Validated content with its lookup tables. */
export type Bank = BankContent & {
  questionsById: ReadonlyMap<string, Question>;
  cardsById: ReadonlyMap<string, Flashcard>;
};

/** A topic id, a test id or `ALL_TOPICS`. */
export type ScopeId = string;
export const ALL_TOPICS = 'all';

const EXPECTED_COUNTS = { tests: 3, topics: 11, questions: 450, cards: 140, badges: 21 } as const;

function assertCounts(content: BankContent): void {
  for (const [listName, expectedCount] of Object.entries(EXPECTED_COUNTS)) {
    const items = content[listName as keyof typeof EXPECTED_COUNTS];
    const idCount = new Set(items.map((item) => item.id)).size;
    if (items.length !== expectedCount || idCount !== expectedCount) {
      throw new Error(`${listName}: expected ${expectedCount} items, got ${items.length} with ${idCount} distinct ids`);
    }
  }
}

/** Validates `content` and indexes it. Throws when a count, `correctIndex` or `topicId` is invalid. */
export function createBank(content: BankContent): Bank {
  assertCounts(content);
  for (const { id, options, correctIndex } of content.questions) {
    if (!Number.isInteger(correctIndex) || options[correctIndex] === undefined) {
      throw new Error(`question ${id}: correctIndex ${correctIndex} is outside its ${options.length} options`);
    }
  }
  const topicIds = new Set(content.topics.map((topic) => topic.id));
  for (const { id, topicId } of [...content.questions, ...content.cards]) {
    if (!topicIds.has(topicId)) throw new Error(`item ${id}: unknown topicId ${topicId}`);
  }
  return {
    ...content,
    questionsById: new Map(content.questions.map((question) => [question.id, question])),
    cardsById: new Map(content.cards.map((card) => [card.id, card])),
  };
}

export function getQuestion(bank: Bank, questionId: string): Question {
  const question = bank.questionsById.get(questionId);
  if (!question) throw new Error(`unknown questionId ${questionId}`);
  return question;
}

const groupQuestionsByScope = memoizeByObject((questions: Question[]) => {
  const questionsByScope = new Map<ScopeId, Question[]>([[ALL_TOPICS, questions]]);
  for (const question of questions) {
    for (const scopeId of [question.topicId, question.testId]) {
      const scopeQuestions = questionsByScope.get(scopeId);
      if (scopeQuestions) scopeQuestions.push(question);
      else questionsByScope.set(scopeId, [question]);
    }
  }
  return questionsByScope;
});

export function listScopeQuestions(bank: Bank, scopeId: ScopeId): readonly Question[] {
  return groupQuestionsByScope(bank.questions).get(scopeId) ?? [];
}

/** Returns the name of a topic or test, or undefined for any other `scopeId`. */
export function findScopeName(bank: Bank, scopeId: ScopeId): string | undefined {
  return [...bank.topics, ...bank.tests].find((scope) => scope.id === scopeId)?.name;
}

export function getScopeName(bank: Bank, scopeId: ScopeId): string {
  const name = findScopeName(bank, scopeId);
  if (!name) throw new Error(`unknown scopeId ${scopeId}`);
  return name;
}

export function listTestTopics(bank: Bank, testId: TestId): Topic[] {
  return bank.topics.filter((topic) => topic.testId === testId);
}
