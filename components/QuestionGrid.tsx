import { View } from 'react-native';

import { RADIUS, SIZE } from '../constants/tokens';
import { createStyleHook } from '../hooks/usePalette';
import { examStrings } from '../i18n/exam';
import type { ExamSession } from '../study/learner';
import { Glyph } from './Glyph';
import { Row } from './Layout';
import { LegendItem } from './LegendItem';
import { Touchable } from './Touchable';
import { Typography } from './Typography';
import { useFontScale } from './useFontScale';

/** Two digits and their margin at a font scale of 1. */
const NUMBER_WIDTH = 32;

type QuestionGridProps = { exam: ExamSession; onSelect: (index: number) => void };

export function QuestionGrid({ exam, onSelect }: QuestionGridProps) {
  const styles = useStyles();
  const cellSize = Math.max(SIZE.navigatorCell, NUMBER_WIDTH * useFontScale());
  const cellStyle = [styles.cell, styles.unanswered, { width: cellSize, height: cellSize }];
  return (
    <>
      <Row alignment="wrap" gap="sm">
        {(['current', 'answered', 'unanswered'] as const).map((state) => (
          <LegendItem key={state} label={examStrings.legend[state]} swatchStyle={[styles.unanswered, styles[state]]} />
        ))}
        <Row gap="xs">
          <Glyph name="flag" tone="amber" size={14} />
          <Typography variant="caption" tone="secondary">
            {examStrings.legend.flagged}
          </Typography>
        </Row>
      </Row>
      <Row alignment="wrap" gap="xs">
        {exam.answers.map((answer, index) => {
          const isAnswered = answer !== null;
          const isFlagged = exam.flagged[index] === true;
          const isCurrent = index === exam.currentIndex;
          return (
            <Touchable
              key={index}
              aria-label={examStrings.cell(index + 1, isAnswered, isFlagged, isCurrent)}
              onPress={() => onSelect(index)}
              style={[cellStyle, isAnswered && styles.answered, isCurrent && styles.current]}
            >
              <Typography variant="label" tone={isAnswered ? 'onFill' : 'ink'}>
                {index + 1}
              </Typography>
              {isFlagged && (
                <View style={styles.flag}>
                  <Glyph name="flag" tone="amber" size={12} />
                </View>
              )}
            </Touchable>
          );
        })}
      </Row>
    </>
  );
}

const useStyles = createStyleHook((palette) => ({
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sm,
  },
  unanswered: { backgroundColor: palette.surface, borderWidth: 1, borderColor: palette.outline },
  answered: { backgroundColor: palette.accentFill, borderColor: palette.accentFill },
  current: { borderWidth: 3, borderColor: palette.ink },
  flag: {
    position: 'absolute',
    top: -3,
    right: -3,
    padding: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.amberTint,
  },
}));
