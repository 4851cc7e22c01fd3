import type { Point } from './geometry';
import { Label } from './Label';
import { Disc, Group, Shape } from './shapes';

const ICON_PATHS = { right: 'M-4.5 0L-1.5 3.2L4.5 -3.2', wrong: 'M-3.6 -3.6L3.6 3.6M3.6 -3.6L-3.6 3.6' };

type VerdictProps = { at: Point; tone: keyof typeof ICON_PATHS; text: string };

/** A heading with a check mark or a cross centred on `at`, so that the meaning does not depend on colour. */
export function Verdict({ at, tone, text }: VerdictProps) {
  return (
    <Group at={at}>
      <Disc at={[0, 0]} radius={9} fill={`${tone}Fill`} />
      <Shape path={ICON_PATHS[tone]} stroke="onFill" strokeWidth={2} />
      <Label at={[14, 4.5]} text={text} variant="heading" color={tone} />
    </Group>
  );
}
