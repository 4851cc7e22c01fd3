import { StyleSheet } from 'react-native';

import type { Tone } from '../constants/palette';
import { RADIUS, SIZE, SPACE } from '../constants/tokens';
import { usePalette } from '../hooks/usePalette';
import { cardStrings } from '../i18n/cards';
import type { CardRating } from '../study/learner';
import { Row } from './Layout';
import { Touchable } from './Touchable';
import { Typography } from './Typography';
import { useWindowLayout } from './windowLayout';

const RATING_TONES: Record<CardRating, Tone> = { again: 'wrong', hard: 'amber', good: 'accent', easy: 'right' };

type RatingBarProps = {
  intervals: { rating: CardRating; intervalDays: number }[];
  onRate: (rating: CardRating) => void;
};

export function RatingBar({ intervals, onRate }: RatingBarProps) {
  const palette = usePalette();
  const { isPhoneLandscape, hasLargeText } = useWindowLayout();
  const widthStyle = isPhoneLandscape || hasLargeText ? styles.halfWidth : styles.quarterWidth;
  return (
    <Row role="group" aria-label={cardStrings.ratingPrompt} alignment="wrap" gap="sm">
      {intervals.map(({ rating, intervalDays }) => {
        const tone = RATING_TONES[rating];
        return (
          <Touchable
            key={rating}
            testID={`rate-${rating}`}
            onPress={() => onRate(rating)}
            style={[styles.rating, widthStyle, { backgroundColor: palette[`${tone}Tint`], borderColor: palette[tone] }]}
          >
            <Typography variant="label" tone={tone}>
              {cardStrings.ratings[rating]}
            </Typography>
            <Typography variant="caption" tone={tone} isCentered>
              {cardStrings.interval(intervalDays)}
            </Typography>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  rating: {
    flexGrow: 1,
    minHeight: SIZE.button,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.xs,
    borderRadius: RADIUS.md,
    borderWidth: 1,
  },
  quarterWidth: { minWidth: '22%' },
  halfWidth: { width: '45%' },
});
