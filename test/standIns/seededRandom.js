import seedrandom from 'seedrandom';

/** A deterministic RandomSource. Its ids have the length of a UUID, so that stored sizes are realistic. */
export function createSeededRandom(seed) {
  const nextFloat = seedrandom.alea(`values-${seed}`);
  const idPrefix = (seedrandom.alea(`ids-${seed}`).int32() >>> 0).toString(16).padStart(8, '0');
  let idCount = 0;
  return {
    nextFloat,
    createId() {
      idCount += 1;
      return `${idPrefix}-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
    },
  };
}
