import { StyleSheet } from 'react-native';

import type { GlyphName } from '../constants/iconNames';
import { SPACE } from '../constants/tokens';
import { Card } from './Card';
import { Glyph } from './Glyph';
import { Typography } from './Typography';

type FactCellProps = { icon: GlyphName; label: string; value: string | number };

export function FactCell({ icon, label, value }: FactCellProps) {
  return (
    <Card accessible style={styles.cell}>
      <Glyph name={icon} tone="accent" size={22} />
      <Typography variant="caption" tone="secondary" isCentered>
        {label}
      </Typography>
      <Typography variant="label" isCentered>
        {value}
      </Typography>
    </Card>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, alignItems: 'center', gap: 2, paddingVertical: SPACE.md, paddingHorizontal: SPACE.xs },
});
