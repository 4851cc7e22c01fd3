import { useState } from 'react';

import { PillButton } from '../components/PillButton';
import { PositionMeter } from '../components/PositionMeter';
import { RatingBar } from '../components/RatingBar';
import { Typography } from '../components/Typography';
import { useBank, useDispatch } from '../hooks/useAppContext';
import { useLearner } from '../hooks/useLearner';
import { useTapGuard } from '../hooks/useTapGuard';
import { cardStrings } from '../i18n/cards';
import type { RouteProps } from '../navigation/routes';
import { getNextIntervalDays } from '../study/cardSchedule';
import { getCardState, getDeckStatus, rateCard } from '../study/deck';
import { CARD_RATINGS, type CardRating } from '../study/learner';
import { CaughtUpScreen } from './CaughtUpScreen';
import { NotFoundScreen } from './NotFoundScreen';
import { CardPage } from './parts/CardPage';

export function CardReviewScreen({ route }: RouteProps<'CardReview'>) {
  const { deckId } = route.params;
  const dispatch = useDispatch();
  const { learner, today } = useLearner();
  const [flippedCardId, setFlippedCardId] = useState<string | null>(null);
  const [reviewedCount, setReviewedCount] = useState(0);

  const deck = getDeckStatus(learner, useBank(), deckId, today);
  const card = deck.nextCard;
  const isFlipped = card?.id === flippedCardId;
  const isTapGuarded = useTapGuard(`${card?.id}:${isFlipped}`);

  if (deck.totalCount === 0) return <NotFoundScreen />;
  if (!card) return <CaughtUpScreen deckId={deckId} deck={deck} reviewedCount={reviewedCount} />;

  const flipCard = () => setFlippedCardId(card.id);

  // This button lies where the rating buttons were, so it must ignore the second tap of a double tap.
  const showAnswer = () => {
    if (!isTapGuarded()) flipCard();
  };

  const submitRating = (rating: CardRating) => {
    if (isTapGuarded()) return;
    dispatch(rateCard, card.id, rating);
    setFlippedCardId(null);
    setReviewedCount(reviewedCount + 1);
  };

  const cardState = getCardState(learner, card.id, today);
  const intervals = CARD_RATINGS.map((rating) => ({ rating, intervalDays: getNextIntervalDays(cardState, rating) }));
  const sessionLength = reviewedCount + deck.dueCount + deck.availableNewCount;

  return (
    <CardPage
      title={cardStrings.reviewTitle}
      card={card}
      isFlipped={isFlipped}
      onFlip={flipCard}
      header={
        <PositionMeter position={reviewedCount + 1} count={sessionLength} describePosition={cardStrings.position} />
      }
      footer={
        isFlipped ? (
          <>
            <Typography variant="caption" tone="secondary" isCentered>
              {cardStrings.ratingPrompt}
            </Typography>
            <RatingBar intervals={intervals} onRate={submitRating} />
          </>
        ) : (
          <PillButton label={cardStrings.showAnswer} onPress={showAnswer} />
        )
      }
    />
  );
}
