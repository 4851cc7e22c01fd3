import type { BankContent, TestId } from './bank';
import { createTermLinker, type TermLinker } from './termLinks';

export const DIAGRAM_IDS = [
  'air-system',
  's-cam-brake',
  'pressure-gauge',
  'trailer-air-lines',
  'fifth-wheel',
  'off-tracking',
  'right-turn',
  'jackknife',
  'triangles-two-way',
  'triangles-divided',
  'triangles-obstructed',
  'stopping-distance',
  'following-distance',
  'load-placement',
  'tread-depth',
  'downgrade-braking',
] as const;

export type DiagramId = (typeof DIAGRAM_IDS)[number];

export type Diagram = {
  id: DiagramId;
  title: string;
  /** The text alternative. */
  description: string;
  sourceRef: string;
  /** The questions whose explanation shows this diagram. */
  questionIds: string[];
};

export type ReadingSection = {
  heading: string;
  paragraphs: string[];
  points: string[];
  diagramIds: DiagramId[];
  sourceRef: string;
};

export type Primer = { topicId: string; summary: string; sections: ReadingSection[] };

export type Term = {
  id: string;
  name: string;
  aliases: string[];
  definition: string;
  topicId: string;
  diagramId: DiagramId | null;
  sourceRef: string;
};

export type KeyNumberGroup = { heading: string; rows: { label: string; value: string; sourceRef: string }[] };

export type KeyNumberSheet = { testId: TestId; groups: KeyNumberGroup[] };

export type DrillStep = { text: string; reason: string };

/** `steps` are in the correct order. */
export type DrillPart = { title: string; steps: DrillStep[] };

export type Drill = {
  id: string;
  title: string;
  summary: string;
  topicId: string;
  sourceRef: string;
  parts: DrillPart[];
};

/** The teaching content. It loads after Home is on screen. */
export type LessonContent = {
  primers: Primer[];
  terms: Term[];
  diagrams: Diagram[];
  keyNumbers: KeyNumberSheet[];
  testDay: { sections: ReadingSection[] };
  drills: Drill[];
};

/** The teaching content with its index of terms. */
export type Lessons = LessonContent & { linkTerms: TermLinker };

export function createLessons(content: LessonContent): Lessons {
  return { ...content, linkTerms: createTermLinker(content.terms) };
}

export type ContentLoaders = {
  loadBankContent: () => Promise<BankContent>;
  loadLessons: () => Promise<LessonContent>;
};
