import { StyleSheet, View } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';

import { BADGE_ART, BADGE_SHAPES } from '../constants/badgeArt';
import { FONT_FAMILY } from '../constants/tokens';
import { usePalette } from '../hooks/usePalette';
import { Glyph } from './Glyph';

const MEDAL_SIZE = 80;

type BadgeMedalProps = { badgeId: string; isEarned: boolean };

export function BadgeMedal({ badgeId, isEarned }: BadgeMedalProps) {
  const palette = usePalette();
  const art = BADGE_ART[badgeId];
  if (!art) throw new Error(`BADGE_ART has no entry for badgeId ${badgeId}`);

  const outline = BADGE_SHAPES[art.shape];
  return (
    <View aria-hidden style={styles.medal}>
      <Svg viewBox="0 0 100 100" width={MEDAL_SIZE} height={MEDAL_SIZE}>
        <Path d={outline} fill={isEarned ? palette[art.fill] : palette.secondaryTint} />
        <Path
          d={outline}
          fill="none"
          stroke={isEarned ? palette.gold : palette.outline}
          strokeWidth={isEarned ? 3 : 1.5}
          strokeLinejoin="round"
          transform="translate(7 7) scale(0.86)"
        />
        <SvgText
          x={50}
          y={74}
          textAnchor="middle"
          fontFamily={FONT_FAMILY.extraBold}
          fontSize={16}
          fill={isEarned ? palette.onFill : palette.secondary}
        >
          {art.mark}
        </SvgText>
      </Svg>
      <View style={styles.icon}>
        <Glyph name={art.icon} tone={isEarned ? 'onFill' : 'secondary'} size={26} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  medal: { width: MEDAL_SIZE, height: MEDAL_SIZE },
  icon: { position: 'absolute', top: 19, left: 0, right: 0, alignItems: 'center' },
});
