import { View } from 'react-native';

import EmptyState from '../components/EmptyState';
import { useLocale } from '../hooks/useLocale';
import { createThemedStyles } from '../styles/createThemedStyles';
import { spacing } from '../styles/metrics';

export default function CrashScreen({ onRestart }) {
  const { t } = useLocale();
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <EmptyState
        icon="construct-outline"
        tone="error"
        title={t('common.crashTitle')}
        message={t('common.crashMessage')}
        action={{ label: t('common.restart'), onPress: onRestart }}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, padding: spacing.gutter, justifyContent: 'center', backgroundColor: colors.background },
}));
