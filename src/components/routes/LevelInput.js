import { View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { useLocale } from '../../hooks/useLocale';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/metrics';
import AppText from '../AppText';
import AppTextInput from '../AppTextInput';
import Card from '../Card';
import FieldError from '../FieldError';
import TowerDrawing from '../TowerDrawing';

/** The finder's large level field, beside the tower with `level` marked and `levelRange` in gold. */
export default function LevelInput({ text, onChangeText, level, levelRange }) {
  const { t } = useLocale();
  const { colors } = useTheme();
  const styles = useStyles();
  const isInvalid = text.trim() !== '' && level === null;
  return (
    <Card style={styles.card}>
      <View style={layout.fill}>
        <AppText variant="label">{t('routes.finder.question')}</AppText>
        <AppTextInput
          aria-label={t('routes.finder.question')}
          value={text}
          onChangeText={onChangeText}
          autoFocus={text === ''}
          inputMode="numeric"
          returnKeyType="done"
          maxLength={16}
          maxFontSizeMultiplier={1}
          placeholder="–"
          style={[styles.input, isInvalid && styles.invalidInput]}
        />
        {isInvalid ? (
          <FieldError message={t('routes.finder.invalidLevel')} />
        ) : (
          <AppText variant="caption">{t('routes.finder.hint')}</AppText>
        )}
      </View>
      <TowerDrawing
        width={64}
        height={172}
        bands={levelRange ? [{ ...levelRange, colour: colors.gold }] : []}
        markedLevel={level}
      />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: spacing.gutter, flexDirection: 'row', alignItems: 'center', gap: spacing.gutter },
  input: {
    marginBottom: 10,
    fontSize: 72,
    fontWeight: '800',
    letterSpacing: -2,
    borderBottomWidth: 2,
    borderBottomColor: colors.gold,
  },
  invalidInput: { borderBottomColor: colors.error },
}));
