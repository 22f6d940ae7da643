import { StyleSheet } from 'react-native';

import { spacing } from './metrics';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.small },
  column: { gap: spacing.gap },
  /** The content container of a screen's scroll view or list. */
  body: { paddingHorizontal: spacing.gutter, paddingTop: 2, paddingBottom: spacing.gutter },
});
