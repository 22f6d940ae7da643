import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../hooks/useLocale';
import { layout } from '../../styles/layout';
import Badge from '../Badge';

/** The lines that serve a transport point. */
export default function PointLines({ lines }) {
  const { localize } = useLocale();
  if (lines.length === 0) {
    return null;
  }
  return (
    <View style={styles.lines}>
      {lines.map((line, index) => (
        <Badge key={index} label={localize(line)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { ...layout.wrappingRow, gap: 6 },
});
