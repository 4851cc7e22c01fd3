import { StyleSheet, View } from 'react-native';

import { SPACE } from '../constants/tokens';
import { Typography } from './Typography';

type SectionTitleProps = { title: string; caption?: string };

export function SectionTitle({ title, caption }: SectionTitleProps) {
  return (
    <View style={styles.section}>
      <Typography variant="section" headingLevel={2}>
        {title}
      </Typography>
      {caption !== undefined && (
        <Typography variant="caption" tone="secondary">
          {caption}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ section: { marginTop: SPACE.sm, gap: 2 } });
