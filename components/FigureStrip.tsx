import { View } from 'react-native';

import { SPACE } from '../constants/tokens';
import { createStyleHook } from '../hooks/usePalette';
import { Typography } from './Typography';

export type Figure = { label: string; value: string | number; testID?: string };

export function FigureStrip({ figures }: { figures: Figure[] }) {
  const styles = useStyles();
  return (
    <View style={styles.clip}>
      <View style={styles.strip}>
        {figures.map(({ label, value, testID }) => (
          <View key={label} accessible style={styles.figure}>
            <Typography variant="title" testID={testID} isCentered>
              {value}
            </Typography>
            <Typography variant="caption" tone="secondary" isCentered>
              {label}
            </Typography>
          </View>
        ))}
      </View>
    </View>
  );
}

// Figures wrap under large text. The negative margin clips the divider of the first figure on every line.
const useStyles = createStyleHook((palette) => ({
  clip: { overflow: 'hidden', marginHorizontal: -SPACE.md },
  strip: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.sm, marginLeft: -1 },
  figure: {
    flexGrow: 1,
    minWidth: '28%',
    maxWidth: '100%',
    paddingHorizontal: SPACE.xs,
    borderLeftWidth: 1,
    borderColor: palette.hairline,
  },
}));
