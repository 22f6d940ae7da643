import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { layout } from '../../styles/layout';
import { spacing } from '../../styles/metrics';

const MIN_TEXT_WIDTH = 100;

/** A cover beside its text; above it when large text leaves too little width. */
export default function CoverRow({ cover, children }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {cover}
      <View style={{ flexGrow: 1, flexBasis: MIN_TEXT_WIDTH * fontScale }}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.wrappingRow, columnGap: spacing.gap },
});
