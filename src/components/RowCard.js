import { StyleSheet } from 'react-native';

import Card from './Card';
import ListRow from './ListRow';

/** A card that is one pressable ListRow. */
export default function RowCard({ isHighlighted, onPress, ...rowProps }) {
  return (
    <Card isHighlighted={isHighlighted} onPress={onPress} style={styles.card}>
      <ListRow hasChevron {...rowProps} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 3 },
});
