import * as v from 'valibot';

import { bankContent } from '../../../content/bankContent';
import { lessonContent } from '../../../content/lessonContent';
import { TEST_IDS } from '../../../study/bank';
import { DIAGRAM_IDS } from '../../../study/lessons';
import { createTermLinker } from '../../../study/termLinks';
import {
  computeMedianGrade,
  listDuplicates,
  listMatchingIds,
  listSchemaIssues,
  MAX_READING_GRADE,
  sourceRefSchema,
  textSchema,
} from './contentChecks';

const MIN_TERM_COUNT = 80;
const MIN_DIAGRAM_COUNT = 12;

const { primers, terms, diagrams, keyNumbers, testDay, drills } = lessonContent;
const topicIds = bankContent.topics.map(({ id }) => id);
const questionIds = bankContent.questions.map(({ id }) => id);
const diagramIds = diagrams.map(({ id }) => id);
const readingSections = [...primers, testDay].flatMap(({ sections }) => sections);
const sectionDiagramIds = readingSections.flatMap((section) => section.diagramIds);

function createListSchema(fieldSchemas) {
  return v.pipe(v.array(v.strictObject(fieldSchemas)), v.nonEmpty());
}

const textListSchema = v.array(textSchema);
const sectionsSchema = createListSchema({
  heading: textSchema,
  paragraphs: textListSchema,
  points: textListSchema,
  diagramIds: textListSchema,
  sourceRef: sourceRefSchema,
});

const LESSON_SCHEMAS = {
  primers: createListSchema({ topicId: textSchema, summary: textSchema, sections: sectionsSchema }),
  terms: createListSchema({
    id: textSchema,
    name: textSchema,
    aliases: textListSchema,
    definition: textSchema,
    topicId: textSchema,
    diagramId: v.nullable(textSchema),
    sourceRef: sourceRefSchema,
  }),
  diagrams: createListSchema({
    id: textSchema,
    title: textSchema,
    description: textSchema,
    sourceRef: sourceRefSchema,
    questionIds: textListSchema,
  }),
  keyNumbers: createListSchema({
    testId: textSchema,
    groups: createListSchema({
      heading: textSchema,
      rows: createListSchema({ label: textSchema, value: textSchema, sourceRef: sourceRefSchema }),
    }),
  }),
  testDay: v.strictObject({ sections: sectionsSchema }),
  drills: createListSchema({
    id: textSchema,
    title: textSchema,
    summary: textSchema,
    topicId: textSchema,
    sourceRef: sourceRefSchema,
    parts: createListSchema({ title: textSchema, steps: createListSchema({ text: textSchema, reason: textSchema }) }),
  }),
};

describe('lesson structure', () => {
  test.each(Object.entries(LESSON_SCHEMAS))('%s matches its schema', (fieldName, schema) => {
    expect(listSchemaIssues(schema, lessonContent[fieldName])).toEqual([]);
  });

  test.each(['terms', 'diagrams', 'drills'])('%s have unique ids', (listName) => {
    expect(listDuplicates(lessonContent[listName].map(({ id }) => id))).toEqual([]);
  });

  test(`there are at least ${MIN_TERM_COUNT} terms`, () => {
    expect(terms.length).toBeGreaterThanOrEqual(MIN_TERM_COUNT);
  });

  test(`there are at least ${MIN_DIAGRAM_COUNT} diagrams`, () => {
    expect(diagrams.length).toBeGreaterThanOrEqual(MIN_DIAGRAM_COUNT);
  });

  test('each topic has one primer, in topic order', () => {
    expect(primers.map(({ topicId }) => topicId)).toEqual(topicIds);
  });

  test('each test has one sheet of key numbers, in test order', () => {
    expect(keyNumbers.map(({ testId }) => testId)).toEqual(TEST_IDS);
  });

  test('the diagrams are those of DIAGRAM_IDS', () => {
    expect(new Set(diagramIds)).toEqual(new Set(DIAGRAM_IDS));
  });

  test('no drill part repeats a step, which would make its order ambiguous', () => {
    const parts = drills.flatMap((drill) => drill.parts);

    expect(parts.flatMap(({ steps }) => listDuplicates(steps.map(({ text }) => text)))).toEqual([]);
  });
});

describe('lesson links', () => {
  test.each([
    ['a diagram to a question', diagrams.flatMap((diagram) => diagram.questionIds), questionIds],
    ['a reading section to a diagram', sectionDiagramIds, diagramIds],
    ['a term to a diagram', terms.map(({ diagramId }) => diagramId).filter((id) => id !== null), diagramIds],
    ['a term to a topic', terms.map(({ topicId }) => topicId), topicIds],
    ['a drill to a topic', drills.map(({ topicId }) => topicId), topicIds],
  ])('each link from %s resolves', (_linkKind, linkedIds, targetIds) => {
    expect(linkedIds.filter((id) => !targetIds.includes(id))).toEqual([]);
  });

  test('each diagram appears in a reading section', () => {
    expect(listMatchingIds(diagrams, ({ id }) => !sectionDiagramIds.includes(id))).toEqual([]);
  });

  test('each name and alias links to its own term', () => {
    const linkTerms = createTermLinker(terms);
    const hasMislinkedName = (term) => [term.name, ...term.aliases].some((name) => linkTerms(name)[0].term !== term);

    expect(listMatchingIds(terms, hasMislinkedName)).toEqual([]);
  });
});

test.each([
  ['reading paragraphs', readingSections.flatMap(({ paragraphs }) => paragraphs)],
  ['term definitions', terms.map(({ definition }) => definition)],
  ['diagram descriptions', diagrams.map(({ description }) => description)],
])(`the median reading grade of %s is at most ${MAX_READING_GRADE}`, (_textKind, texts) => {
  expect(computeMedianGrade(texts)).toBeLessThanOrEqual(MAX_READING_GRADE);
});
