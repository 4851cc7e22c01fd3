import readability from 'text-readability';
import * as v from 'valibot';

export const MAX_READING_GRADE = 8;

const CITATION = String.raw`(CDL Manual \d+(\.\d+){1,2}|\d+ CFR \d+\.\d+T?(\(\w+\))*)`;

/** A non-empty string with no leading or trailing whitespace. */
export const textSchema = v.pipe(v.string(), v.regex(/^\S(.*\S)?$/s));

export const sourceRefSchema = v.pipe(v.string(), v.regex(new RegExp(`^${CITATION}(; ${CITATION})*$`)));

/** Returns one "path: message" string for each violation of `schema` in `value`. */
export function listSchemaIssues(schema, value) {
  const { issues = [] } = v.safeParse(schema, value);
  return issues.map((issue) => `${v.getDotPath(issue)}: ${issue.message}`);
}

export function listMatchingIds(items, predicate) {
  return items.filter(predicate).map(({ id }) => id);
}

export function listDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

/** Returns the median Flesch-Kincaid grade of `texts`; for an even count, the higher of the two middle grades. */
export function computeMedianGrade(texts) {
  const grades = texts.map((text) => readability.fleschKincaidGrade(text)).sort((first, second) => first - second);
  return grades[Math.floor(grades.length / 2)];
}
