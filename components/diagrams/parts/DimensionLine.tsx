import { Label } from './Label';
import { Shape, type ColorToken } from './shapes';

const TICK_LENGTH = 8;
const LABEL_OFFSET = 17;

type DimensionLineProps = { startX: number; endX: number; y: number; text: string; color?: ColorToken };

type ExtensionLineProps = { x: number; startY: number; endY: number };

/** Joins the end of a DimensionLine to the object that it measures. */
export function ExtensionLine({ x, startY, endY }: ExtensionLineProps) {
  return <Shape path={`M${x} ${startY}V${endY}`} stroke="outline" strokeWidth={1} dash={[2, 3]} />;
}

/** A horizontal measurement, with `text` centred below it. */
export function DimensionLine({ startX, endX, y, text, color = 'ink' }: DimensionLineProps) {
  const ticks = [startX, endX].map((x) => `M${x} ${y - TICK_LENGTH / 2}v${TICK_LENGTH}`).join('');
  return (
    <>
      <Shape path={`M${startX} ${y}H${endX}${ticks}`} stroke={color} />
      <Label at={[(startX + endX) / 2, y + LABEL_OFFSET]} text={text} anchor="middle" color={color} />
    </>
  );
}
