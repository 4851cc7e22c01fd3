import type { ReactNode } from 'react';

import { FlipCard } from '../../components/FlipCard';
import { useQuestionScroll } from '../../hooks/useQuestionScroll';
import { useReadAloud } from '../../hooks/useReadAloud';
import { speechStrings } from '../../i18n/speech';
import type { Flashcard } from '../../study/bank';
import { Page } from './Page';
import { ReadAloudButton } from './ReadAloudButton';

type CardPageProps = {
  title: string;
  card: Flashcard;
  isFlipped: boolean;
  onFlip: () => void;
  header: ReactNode;
  footer: ReactNode;
};

/** The layout that reviewing and flipping through share. Only the visible face is read aloud. */
export function CardPage({ title, card, isFlipped, onFlip, header, footer }: CardPageProps) {
  const faceText = isFlipped ? card.back : card.front;
  const readAloud = useReadAloud(faceText);
  const { scrollRef } = useQuestionScroll(faceText);
  return (
    <Page
      title={title}
      trailing={<ReadAloudButton readAloud={readAloud} text={faceText} label={speechStrings.readCard} tone="onFill" />}
      footer={footer}
      scrollRef={scrollRef}
      managesFocus
    >
      {header}
      <FlipCard card={card} isFlipped={isFlipped} onFlip={onFlip} />
    </Page>
  );
}
