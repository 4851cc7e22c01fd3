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

/** Longer answers, such as ordered steps, are set smaller and left-aligned. */
const SHORT_ANSWER_LENGTH = 60;

type FlipCardProps = { card: Flashcard; isFlipped: boolean; onFlip: () => void };

/** The back is not rendered before the flip, so a screen reader cannot reach it early. Focus follows the face. */
export function FlipCard({ card, isFlipped, onFlip }: FlipCardProps) {
  const styles = useStyles();
  const frontRef = useRef<View>(null);
  const answerRef = useRef<Text>(null);

  useEffect(() => moveFocus(isFlipped ? answerRef.current : frontRef.current), [card.id, isFlipped]);

  if (!isFlipped) {
    return (
      <TouchableCard ref={frontRef} onPress={onFlip} testID="card" style={styles.face}>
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
  return (
    <Entrance motion="flip" style={styles.stage}>
      <Card testID="card" style={styles.face}>
        <Typography tone="secondary" isCentered>
          {card.front}
        </Typography>
        <View style={[styles.center, styles.answer]}>
          <Typography
            ref={answerRef}
            variant={isShortAnswer ? 'heading' : 'stem'}
            tone="accent"
            isCentered={isShortAnswer}
          >
            {card.back}
          </Typography>
        </View>
        <Typography variant="caption" tone="secondary" isCentered>
          {commonStrings.source(card.sourceRef)}
        </Typography>
      </Card>
    </Entrance>
  );
}

const useStyles = createStyleHook((palette) => ({
  stage: { flexGrow: 1 },
  face: { flexGrow: 1, padding: SPACE.gutter },
  center: { flexGrow: 1, justifyContent: 'center', paddingVertical: SPACE.md },
  answer: { borderTopWidth: 1, borderColor: palette.hairline },
  hint: { justifyContent: 'center' },
}));
