import { View } from 'react-native';

import { RADIUS, SPACE } from '../constants/tokens';
import { createStyleHook } from '../hooks/usePalette';
import { planStrings } from '../i18n/coach';
import { formatWeekdayDate, WEEKDAY_NAMES } from '../i18n/format';
import type { Day } from '../study/day';
import { Touchable } from './Touchable';
import { Typography } from './Typography';
import { useWindowLayout } from './windowLayout';

/** Seven columns cannot grow with the text, so its scale is capped. */
const MAX_FONT_SCALE = 2;
const MAX_WEEK_WIDTH = 420;

type MonthGridProps = {
  weeks: ({ day: Day; date: Date } | null)[][];
  today: Day;
  selectedDay: Day | null;
  onSelect: (day: Day) => void;
};

/** A month of days to tap. Days before `today` are disabled. */
export function MonthGrid({ weeks, today, selectedDay, onSelect }: MonthGridProps) {
  const styles = useStyles();
  const { hasLargeText } = useWindowLayout();
  const weekdayLength = hasLargeText ? 1 : 2;
  return (
    <View role="radiogroup" aria-label={planStrings.dateHeading} style={styles.month}>
      <View aria-hidden style={styles.week}>
        {WEEKDAY_NAMES.map((name) => (
          <Typography
            key={name}
            variant="tag"
            tone="secondary"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            isCentered
            style={styles.cell}
          >
            {name.slice(0, weekdayLength)}
          </Typography>
        ))}
      </View>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((cell, weekday) => {
            if (!cell) return <View key={weekday} style={styles.cell} />;
            const isSelected = cell.day === selectedDay;
            const isPast = cell.day < today;
            return (
              <Touchable
                key={weekday}
                role="radio"
                aria-checked={isSelected}
                aria-label={formatWeekdayDate(cell.date)}
                disabled={isPast}
                onPress={() => onSelect(cell.day)}
                style={[
                  styles.cell,
                  cell.day === today && styles.today,
                  isSelected && styles.selected,
                  isPast && styles.past,
                ]}
              >
                <Typography
                  variant={hasLargeText ? 'chip' : 'label'}
                  tone={isSelected ? 'onFill' : 'ink'}
                  maxFontSizeMultiplier={MAX_FONT_SCALE}
                  isCentered
                >
                  {cell.date.getDate()}
                </Typography>
              </Touchable>
            );
          })}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  month: { marginHorizontal: -SPACE.md, gap: 2 },
  week: { width: '100%', maxWidth: MAX_WEEK_WIDTH, alignSelf: 'center', flexDirection: 'row' },
  cell: { flex: 1, minWidth: 0, justifyContent: 'center', borderRadius: RADIUS.sm },
  today: { backgroundColor: palette.accentTint },
  selected: { backgroundColor: palette.accentFill },
  past: { opacity: 0.35 },
}));
