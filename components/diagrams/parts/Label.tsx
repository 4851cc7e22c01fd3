import { Text } from 'react-native-svg';

import { FONT_FAMILY } from '../../../constants/tokens';
import { usePalette } from '../../../hooks/usePalette';
import { buildLinePath, type Point } from './geometry';
import { Disc, Shape, type ColorToken } from './shapes';

const LINE_HEIGHT_RATIO = 1.25;

const LABEL_VARIANTS = {
  figure: { fontFamily: FONT_FAMILY.extraBold, fontSize: 18, defaultColor: 'ink' },
  heading: { fontFamily: FONT_FAMILY.extraBold, fontSize: 13, defaultColor: 'ink' },
  name: { fontFamily: FONT_FAMILY.bold, fontSize: 12.5, defaultColor: 'ink' },
  note: { fontFamily: FONT_FAMILY.medium, fontSize: 12.5, defaultColor: 'secondary' },
} as const;

type LabelProps = {
  /** The anchor point on the baseline of the first line. */
  at: Point;
  text: string;
  anchor?: 'start' | 'middle' | 'end';
  variant?: keyof typeof LABEL_VARIANTS;
  color?: ColorToken;
};

/** SVG text does not wrap, so each newline in `text` starts a separate Text element. */
export function Label({ at, text, anchor = 'start', variant = 'name', color }: LabelProps) {
  const palette = usePalette();
  const { fontFamily, fontSize, defaultColor } = LABEL_VARIANTS[variant];
  return text.split('\n').map((line, lineIndex) => (
    <Text
      key={lineIndex}
      x={at[0]}
      y={at[1] + lineIndex * fontSize * LINE_HEIGHT_RATIO}
      textAnchor={anchor}
      fontFamily={fontFamily}
      fontSize={fontSize}
      fill={palette[color ?? defaultColor]}
    >
      {line}
    </Text>
  ));
}

/** A Label with a leader line that runs from `from` to a dot at `to`. */
export function Callout({ from, to, ...label }: LabelProps & { from: Point; to: Point }) {
  return (
    <>
      <Shape path={buildLinePath([from, to])} stroke="ink" strokeWidth={1} />
      <Disc at={to} radius={2.5} fill="ink" stroke="surface" strokeWidth={1} />
      <Label {...label} />
    </>
  );
}
