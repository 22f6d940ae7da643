import { ScrollView, StyleSheet } from 'react-native';

import { layout } from '../styles/layout';

/** The scrolling area of a Screen, with the gutter and the gap between cards. */
export default function ScrollBody({ contentContainerStyle, ...scrollViewProps }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={layout.fill}
      contentContainerStyle={[styles.content, layout.body, layout.column, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
