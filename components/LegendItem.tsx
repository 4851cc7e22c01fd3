import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Row } from './Layout';
import { Typography } from './Typography';

type LegendItemProps = { label: string; swatchStyle: StyleProp<ViewStyle> };

export function LegendItem({ label, swatchStyle }: LegendItemProps) {
  return (
    <Row gap="xs">
      <View style={[styles.swatch, swatchStyle]} />
      <Typography variant="caption" tone="secondary">
        {label}
      </Typography>
    </Row>
  );
}

const styles = StyleSheet.create({ swatch: { width: 14, height: 14, borderRadius: 4 } });
