import { StyleSheet } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../styles/metrics';
import Banner from '../Banner';
import Button from '../Button';

/** A Banner that a screen reader announces, with an optional `action` of `{label, onPress}`. */
export default function JourneyNotice({ action, ...bannerProps }) {
  useAnnouncement(bannerProps.title);
  return (
    <Banner {...bannerProps}>
      {action && <Button variant="text" trailingIcon="chevron-forward" style={styles.action} {...action} />}
    </Banner>
  );
}

const styles = StyleSheet.create({
  action: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: -4, marginBottom: -spacing.gap, gap: 2 },
});
