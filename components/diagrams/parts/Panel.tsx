import { useId, type ReactNode } from 'react';
import { ClipPath, Defs, G, Rect } from 'react-native-svg';

import { CANVAS_WIDTH } from './Canvas';
import { Box, Group, type ColorToken } from './shapes';

const CORNER_RADIUS = 12;
const COLUMN_WIDTH = 146;

export const COLUMN_CENTER_X = COLUMN_WIDTH / 2;

const COLUMNS = {
  full: { x: 0, width: CANVAS_WIDTH },
  left: { x: 0, width: COLUMN_WIDTH },
  right: { x: CANVAS_WIDTH - COLUMN_WIDTH, width: COLUMN_WIDTH },
};

type PanelProps = { column?: keyof typeof COLUMNS; y?: number; height: number; fill?: ColorToken; children: ReactNode };

/** A rounded background that clips `children`, whose coordinates are relative to its top left corner. */
export function Panel({ column = 'full', y = 0, height, fill = 'secondaryTint', children }: PanelProps) {
  // On the web, ids are global to the document, and one diagram can be mounted on several screens.
  const clipId = useId();
  const { x, width } = COLUMNS[column];
  return (
    <Group at={[x, y]}>
      <Defs>
        <ClipPath id={clipId}>
          <Rect width={width} height={height} rx={CORNER_RADIUS} ry={CORNER_RADIUS} />
        </ClipPath>
      </Defs>
      <Box x={0} y={0} width={width} height={height} radius={CORNER_RADIUS} fill={fill} />
      <G clipPath={`url(#${clipId})`}>{children}</G>
    </Group>
  );
}
