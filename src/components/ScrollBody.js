import { ScrollView } from 'react-native';

import { layout } from '../styles/layout';

/** The scrolling area of a Screen, with the gutter and the gap between cards. */
export default function ScrollBody({ contentContainerStyle, ...scrollViewProps }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={layout.fill}
      contentContainerStyle={[layout.body, layout.column, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}
