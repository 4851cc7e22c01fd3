import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

import type { GlyphName } from '../constants/iconNames';
import { SPACE } from '../constants/tokens';
import { usePalette } from '../hooks/usePalette';
import { Glyph } from './Glyph';
import { Row } from './Layout';
import { Typography } from './Typography';

const SLANT_HEIGHT = 40;

type SlantedBannerProps = { gradient: [string, string]; icon: GlyphName; headline: string; caption: string };

export function SlantedBanner({ gradient, icon, headline, caption }: SlantedBannerProps) {
  return (
    <LinearGradient colors={gradient}>
      <View style={styles.text}>
        <Row gap="sm" style={styles.headline}>
          <Glyph name={icon} tone="onFill" size={26} />
          <Typography variant="heading" tone="onFill" headingLevel={2}>
            {headline}
          </Typography>
        </Row>
        <Typography variant="caption" tone="onFill" isCentered>
          {caption}
        </Typography>
      </View>
      <View aria-hidden style={styles.slant}>
        <Svg viewBox="0 0 100 10" preserveAspectRatio="none" width="100%" height={SLANT_HEIGHT}>
          <Polygon points="0,9.7 100,0 100,10 0,10" fill={usePalette().sheet} />
        </Svg>
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.sm, gap: SPACE.xs },
  headline: { justifyContent: 'center' },
  // The one-point overlap hides the anti-aliased seam under the polygon.
  slant: { marginBottom: -1 },
});
