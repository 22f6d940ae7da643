import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../hooks/useLocale';
import { layout } from '../../styles/layout';
import { formatDuration } from '../../utils/journeyFormatters';
import AppText from '../AppText';

/** The duration in large type over a `caption`, with `children` as badges beside it. */
export default function TripSummary({ durationSeconds, caption, spokenCaption, children }) {
  const { t } = useLocale();
  return (
    <View>
      <View style={[layout.wrappingRow, styles.heading]}>
        <AppText
          variant="display"
          aria-label={formatDuration(durationSeconds, t, 'spoken')}
          style={styles.duration}
        >
          {formatDuration(durationSeconds, t)}
        </AppText>
        <View style={[layout.wrappingRow, styles.badges]}>{children}</View>
      </View>
      <AppText variant="caption" aria-label={spokenCaption}>
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between', rowGap: 0 },
  duration: { flexShrink: 1 },
  badges: { flexShrink: 1, paddingVertical: 4 },
});
