import { StyleSheet } from 'react-native';

import { spacing } from '../styles/metrics';
import AppText from './AppText';
import Button from './Button';
import Card from './Card';
import IconTile from './IconTile';

/** Says why there is nothing to show and what to do next. `action` is `{label, onPress}`. */
export default function EmptyState({ icon, tone, title, message, action }) {
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} tone={tone} size={56} />
      <AppText variant="subtitle" style={styles.title}>
        {title}
      </AppText>
      <AppText variant="caption" style={styles.message}>
        {message}
      </AppText>
      {action && <Button variant="secondary" style={styles.action} {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 28, alignItems: 'center' },
  title: { marginTop: spacing.gap, textAlign: 'center' },
  message: { marginTop: 2, textAlign: 'center' },
  action: { marginTop: spacing.card, paddingHorizontal: 24 },
});
