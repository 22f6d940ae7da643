import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../hooks/useLocale';
import { layout } from '../../styles/layout';
import { formatDuration } from '../../utils/journeyFormatters';
import AppText from '../AppText';

/** The duration in large type over a `caption`, with `children` as badges beside it. */
export default function TripSummary({ durationSeconds, caption, spokenCaption, children }) {
  const { t } = useLocale();
  return (
    <View style={[layout.wrappingRow, styles.summary]}>
      <View style={styles.figures}>
        <AppText variant="display" aria-label={formatDuration(durationSeconds, t, 'spoken')}>
          {formatDuration(durationSeconds, t)}
        </AppText>
        <AppText variant="caption" aria-label={spokenCaption}>
          {caption}
        </AppText>
      </View>
      <View style={[layout.wrappingRow, styles.badges]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { justifyContent: 'space-between', rowGap: 2 },
  figures: { flexShrink: 1 },
  badges: { flexShrink: 1, paddingVertical: 4 },
});
