import { useEffect, useRef } from 'react';
import { type Text, View } from 'react-native';

import { SPACE } from '../constants/tokens';
import { createStyleHook } from '../hooks/usePalette';
import { cardStrings } from '../i18n/cards';
import { commonStrings } from '../i18n/common';
import type { Flashcard } from '../study/bank';
import { moveFocus } from '../utils/moveFocus';
import { Card, TouchableCard } from './Card';
import { Entrance } from './Entrance';
import { Glyph } from './Glyph';
import { Row } from './Layout';
import { Typography } from './Typography';
import { useWindowLayout } from './windowLayout';

/** Longer answers, such as ordered steps, are set smaller and left-aligned. */
const SHORT_ANSWER_LENGTH = 60;

/** In a tall window the card is centred at this height instead of filling the page. */
const CENTERED_CARD_HEIGHT = 460;

type FlipCardProps = { card: Flashcard; isFlipped: boolean; onFlip: () => void };

/** The back is not rendered before the flip, so a screen reader cannot reach it early. Focus follows the face. */
export function FlipCard({ card, isFlipped, onFlip }: FlipCardProps) {
  const styles = useStyles();
  const { isTall, hasLargeText } = useWindowLayout();
  const sizeStyle = isTall ? styles.centeredCard : styles.filling;
  const faceStyle = [styles.filling, !hasLargeText && styles.padded];
  const frontRef = useRef<View>(null);
  const answerRef = useRef<Text>(null);

  useEffect(() => moveFocus(isFlipped ? answerRef.current : frontRef.current), [card.id, isFlipped]);

  if (!isFlipped) {
    return (
      <TouchableCard ref={frontRef} onPress={onFlip} testID="card" style={[faceStyle, sizeStyle]}>
        <View style={styles.center}>
          <Typography variant="title" isCentered>
            {card.front}
          </Typography>
        </View>
        <Row gap="sm" style={styles.hint}>
          <Glyph name="sync-outline" tone="secondary" size={16} />
          <Typography variant="caption" tone="secondary">
            {cardStrings.flipHint}
          </Typography>
        </Row>
      </TouchableCard>
    );
  }

  const isShortAnswer = card.back.length <= SHORT_ANSWER_LENGTH && !card.back.includes('\n');
  const question = (
    <Typography tone="secondary" isCentered>
      {card.front}
    </Typography>
  );
  // Under large text the question alone would fill the viewport, so the answer comes first.
  return (
    <Entrance motion="flip" style={sizeStyle}>
      <Card testID="card" style={faceStyle}>
        {!hasLargeText && question}
        <View style={[styles.center, hasLargeText ? styles.aboveQuestion : styles.belowQuestion]}>
          <Typography
            ref={answerRef}
            variant={isShortAnswer ? 'heading' : 'stem'}
            tone="accent"
            isCentered={isShortAnswer}
          >
            {card.back}
          </Typography>
        </View>
        {hasLargeText && question}
        <Typography variant="caption" tone="secondary" isCentered>
          {commonStrings.source(card.sourceRef)}
        </Typography>
      </Card>
    </Entrance>
  );
}

const useStyles = createStyleHook((palette) => ({
  filling: { flexGrow: 1 },
  centeredCard: { flexGrow: 0, minHeight: CENTERED_CARD_HEIGHT, marginVertical: 'auto' },
  padded: { padding: SPACE.gutter },
  center: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: SPACE.md },
  aboveQuestion: { borderBottomWidth: 1, borderColor: palette.hairline },
  belowQuestion: { borderTopWidth: 1, borderColor: palette.hairline },
  hint: { justifyContent: 'center' },
}));
