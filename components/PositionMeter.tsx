import { memo } from 'react';

import { commonStrings } from '../i18n/common';
import { Column, Row } from './Layout';
import { Meter } from './Meter';
import { Typography } from './Typography';

type PositionMeterProps = {
  /** One-based. */
  position: number;
  count: number;
  describePosition: (position: number, count: number) => string;
};

export const PositionMeter = memo(function PositionMeter({ position, count, describePosition }: PositionMeterProps) {
  return (
    <Row>
      <Column isFlexible>
        <Meter value={position} max={count} label={describePosition(position, count)} />
      </Column>
      <Typography variant="chip" tone="secondary">
        {commonStrings.fraction(position, count)}
      </Typography>
    </Row>
  );
});
