import { cardStrings } from '../../i18n/cards';
import { formatShortDate } from '../../i18n/format';
import { type Day, toLocalDate } from '../../study/day';
import type { DeckStatus } from '../../study/deck';

export function describeCaughtUp(deck: DeckStatus, today: Day): string {
  return cardStrings.caughtUp(formatShortDate(toLocalDate(deck.nextDueDate ?? today)));
}
