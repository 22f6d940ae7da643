import { View } from 'react-native';

import { useLocale } from '../../hooks/useLocale';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii, sizes, spacing } from '../../styles/metrics';
import AppTextInput from '../AppTextInput';
import Icon from '../Icon';
import Touchable from '../Touchable';

export default function SearchField({ query, onChange }) {
  const { t } = useLocale();
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Icon name="search" />
      <AppTextInput
        aria-label={t('search.fieldLabel')}
        placeholder={t('search.placeholder')}
        value={query}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={100}
        style={styles.input}
      />
      {query !== '' && (
        <Touchable aria-label={t('search.clear')} onPress={() => onChange('')} style={styles.clear}>
          <Icon name="close-circle" color="onSurfaceSubtle" />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.gap,
    paddingLeft: spacing.card,
    paddingRight: 4,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceRaised,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  input: { flex: 1, minHeight: sizes.button },
  clear: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
