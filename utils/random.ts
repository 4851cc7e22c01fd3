export type RandomSource = {
  /** Returns a uniform float in [0, 1). */
  nextFloat: () => number;
  createId: () => string;
};

/** Returns a Fisher-Yates shuffled copy of `items`. */
export function shuffleItems<Item>(items: readonly Item[], random: RandomSource): Item[] {
  const shuffled = [...items];
  for (let index = shuffled.length - 1; index > 0; index -= 1) {
    const swapIndex = Math.floor(random.nextFloat() * (index + 1));
    [shuffled[index], shuffled[swapIndex]] = [shuffled[swapIndex]!, shuffled[index]!];
  }
  return shuffled;
}
