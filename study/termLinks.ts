import type { Term } from './lessons';

export type TextSegment = { text: string; term?: Term };

/** Splits running text into plain segments and segments that name a term. */
export type TermLinker = (text: string) => TextSegment[];

const WORD_PATTERN = /[A-Za-z0-9]+/g;
const PLURAL_SUFFIXES = ['es', 's'];

function normalizePhrase(phrase: string): string {
  return phrase.toLowerCase().replaceAll('-', ' ');
}

function indexTermsByPhrase(terms: Term[]): Map<string, Term> {
  const entries = terms.flatMap((term) =>
    [term.name, ...term.aliases].map((name) => [normalizePhrase(name), term] as const),
  );
  const plurals = PLURAL_SUFFIXES.flatMap((suffix) =>
    entries.map(([phrase, term]) => [phrase + suffix, term] as const),
  );
  // Later entries win, so an exact name takes precedence over another name's plural.
  return new Map([...plurals, ...entries]);
}

/** The linker matches whole words, longest phrase first, and links each term once per text. */
export function createTermLinker(terms: Term[]): TermLinker {
  const termsByPhrase = indexTermsByPhrase(terms);
  const phraseWords = [...termsByPhrase.keys()].map((phrase) => phrase.match(WORD_PATTERN) ?? []);
  const maxWordCount = Math.max(...phraseWords.map((words) => words.length));
  const firstWords = new Set(phraseWords.map(([firstWord]) => firstWord));

  function findLongestMatch(text: string, start: number, wordEnds: number[]): { term: Term; end: number } | undefined {
    for (const end of [...wordEnds].reverse()) {
      const term = termsByPhrase.get(normalizePhrase(text.slice(start, end)));
      if (term) return { term, end };
    }
    return undefined;
  }

  return (text) => {
    const words = [...text.matchAll(WORD_PATTERN)];
    const wordEnds = words.map((word) => word.index + word[0].length);
    const segments: TextSegment[] = [];
    let emittedEnd = 0;
    let matchedEnd = 0;

    words.forEach((word, wordIndex) => {
      const start = word.index;
      if (start < matchedEnd || !firstWords.has(word[0].toLowerCase())) return;
      const match = findLongestMatch(text, start, wordEnds.slice(wordIndex, wordIndex + maxWordCount));
      if (!match) return;
      matchedEnd = match.end;
      if (segments.some((segment) => segment.term === match.term)) return;
      segments.push({ text: text.slice(emittedEnd, start) }, { text: text.slice(start, match.end), term: match.term });
      emittedEnd = match.end;
    });
    return [...segments, { text: text.slice(emittedEnd) }].filter((segment) => segment.text !== '');
  };
}
