import { View } from 'react-native';

import { RADIUS, SPACE } from '../constants/tokens';
import { createStyleHook } from '../hooks/usePalette';
import { homeStrings } from '../i18n/home';
import { TouchableCard } from './Card';
import { Glyph } from './Glyph';
import { Row } from './Layout';
import { Typography } from './Typography';
import { useWindowLayout } from './windowLayout';

type StudyNextCardProps = { title: string; reason: string; onPress: () => void };

export function StudyNextCard({ title, reason, onPress }: StudyNextCardProps) {
  const styles = useStyles();
  const { hasLargeText } = useWindowLayout();
  return (
    <TouchableCard onPress={onPress} testID="study-next" style={styles.card}>
      <Row>
        <View style={styles.text}>
          <Typography variant="tag" tone="onFill" style={styles.overline}>
            {homeStrings.studyNext}
          </Typography>
          <Typography variant="stem" tone="onFill">
            {title}
          </Typography>
        </View>
        {!hasLargeText && (
          <View style={styles.arrow}>
            <Glyph name="arrow-forward" tone="onFill" size={22} />
          </View>
        )}
      </Row>
      <Typography variant="caption" tone="onFill">
        {reason}
      </Typography>
    </TouchableCard>
  );
}

const useStyles = createStyleHook((palette) => ({
  card: { gap: 2, paddingVertical: SPACE.md, backgroundColor: palette.accentFill },
  text: { flex: 1, gap: 2 },
  overline: { textTransform: 'uppercase', letterSpacing: 0.8 },
  arrow: { padding: SPACE.sm + 2, borderRadius: RADIUS.pill, backgroundColor: palette.onFillOverlay },
}));
