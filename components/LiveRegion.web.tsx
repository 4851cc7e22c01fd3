import { StyleSheet, Text } from 'react-native';

/** react-native-web has no announcement API. The region must be mounted before `message` changes. */
export function LiveRegion({ message }: { message: string }) {
  return (
    <Text role="status" aria-live="polite" numberOfLines={1} style={styles.visuallyHidden}>
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({
  visuallyHidden: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
});
