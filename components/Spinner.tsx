import { ActivityIndicator, StyleSheet } from 'react-native';

import { usePalette } from '../hooks/usePalette';
import { commonStrings } from '../i18n/common';

export function Spinner() {
  return (
    <ActivityIndicator
      size="large"
      color={usePalette().accent}
      aria-label={commonStrings.loading}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1 } });
