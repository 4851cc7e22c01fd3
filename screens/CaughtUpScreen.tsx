import { EmptyNotice } from '../components/EmptyNotice';
import { FigureStrip } from '../components/FigureStrip';
import { PillButton } from '../components/PillButton';
import { useBank } from '../hooks/useAppContext';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useLearner } from '../hooks/useLearner';
import { useTapGuard } from '../hooks/useTapGuard';
import { cardStrings } from '../i18n/cards';
import { commonStrings } from '../i18n/common';
import { AGAIN_CARDS } from '../navigation/routes';
import { XP_REWARDS } from '../study/activity';
import { ALL_TOPICS } from '../study/bank';
import { type DeckStatus, getDeckStatus, listCardsRatedAgain, NEW_CARDS_PER_DAY } from '../study/deck';
import { BadgeCelebration } from './parts/BadgeCelebration';
import { describeCaughtUp } from './parts/describeCaughtUp';
import { Page } from './parts/Page';

type CaughtUpScreenProps = { deckId: string; deck: DeckStatus; reviewedCount: number };

export function CaughtUpScreen({ deckId, deck, reviewedCount }: CaughtUpScreenProps) {
  const navigation = useAppNavigation();
  const bank = useBank();
  const { learner, today } = useLearner();
  const isTapGuarded = useTapGuard(deckId);
  const againCount = listCardsRatedAgain(learner, bank, today).length;
  const hasOtherCards = getDeckStatus(learner, bank, ALL_TOPICS, today).nextCard !== undefined;

  function goHome(): void {
    if (!isTapGuarded()) navigation.goHome();
  }

  return (
    <Page title={cardStrings.reviewTitle} footer={<PillButton label={commonStrings.goHome} onPress={goHome} />}>
      <EmptyNotice
        icon="checkmark-done"
        tone="right"
        title={describeCaughtUp(deck, today)}
        message={deck.newCount > 0 ? cardStrings.limitReached(NEW_CARDS_PER_DAY) : undefined}
      >
        {reviewedCount > 0 && (
          <FigureStrip
            figures={[
              { label: cardStrings.reviewed, value: reviewedCount },
              { label: commonStrings.xpEarned, value: `+${reviewedCount * XP_REWARDS.cardReview}` },
            ]}
          />
        )}
      </EmptyNotice>
      <BadgeCelebration />
      {againCount > 0 && (
        <PillButton
          variant="outlined"
          label={cardStrings.redoAgainCards(againCount)}
          onPress={() => navigation.navigate('CardBrowse', { source: AGAIN_CARDS })}
        />
      )}
      {hasOtherCards && (
        <PillButton
          variant="outlined"
          label={cardStrings.reviewOtherDecks}
          onPress={() => navigation.navigate('CardReview', { deckId: ALL_TOPICS })}
        />
      )}
      <PillButton
        variant="outlined"
        label={cardStrings.browseDeck}
        onPress={() => navigation.navigate('CardBrowse', { source: deckId })}
      />
    </Page>
  );
}
