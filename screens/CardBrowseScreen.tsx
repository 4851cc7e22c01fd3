import { useState } from 'react';

import { PositionMeter } from '../components/PositionMeter';
import { StepButtons } from '../components/StepButtons';
import { useBank } from '../hooks/useAppContext';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useLearner } from '../hooks/useLearner';
import { useTapGuard } from '../hooks/useTapGuard';
import { cardStrings } from '../i18n/cards';
import { commonStrings } from '../i18n/common';
import { AGAIN_CARDS, type RouteProps } from '../navigation/routes';
import { listCardsRatedAgain, listDeckCards } from '../study/deck';
import { NotFoundScreen } from './NotFoundScreen';
import { CardPage } from './parts/CardPage';

/** Flips through cards outside the schedule. It saves nothing and earns nothing. */
export function CardBrowseScreen({ route }: RouteProps<'CardBrowse'>) {
  const { source } = route.params;
  const navigation = useAppNavigation();
  const bank = useBank();
  const { learner, today } = useLearner();
  const [cards] = useState(() => {
    if (source === AGAIN_CARDS) return listCardsRatedAgain(learner, bank, today);
    const singleCard = bank.cardsById.get(source);
    return singleCard ? [singleCard] : listDeckCards(bank, source, learner.settings.testIds);
  });
  const [{ index, isFlipped }, setPosition] = useState({ index: 0, isFlipped: false });
  const isTapGuarded = useTapGuard(`${index}:${isFlipped}`);

  const card = cards[index];
  if (!card) return <NotFoundScreen />;
  const isLastCard = index === cards.length - 1;

  function goToPrevious(): void {
    if (!isTapGuarded()) setPosition({ index: index - 1, isFlipped: false });
  }

  function goToNext(): void {
    if (isTapGuarded()) return;
    if (isLastCard) navigation.goBack();
    else setPosition({ index: index + 1, isFlipped: false });
  }

  return (
    <CardPage
      title={cardStrings.browseTitle}
      card={card}
      isFlipped={isFlipped}
      onFlip={() => setPosition({ index, isFlipped: true })}
      header={<PositionMeter position={index + 1} count={cards.length} describePosition={cardStrings.position} />}
      footer={
        <StepButtons
          hasPrevious={index > 0}
          onPrevious={goToPrevious}
          nextLabel={isLastCard ? commonStrings.done : commonStrings.next}
          onNext={goToNext}
        />
      }
    />
  );
}
