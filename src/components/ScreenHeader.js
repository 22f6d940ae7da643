import { useNavigation, useNavigationState } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useIsTextLarge } from '../hooks/useIsTextLarge';
import { useIsWindowNarrow } from '../hooks/useIsWindowNarrow';
import { useLocale } from '../hooks/useLocale';
import { sizes, spacing } from '../styles/metrics';
import AppText from './AppText';
import IconButton from './IconButton';

const LONG_TITLE_LENGTH = 18;

/** Both variants stop growing at about 32 points, above body text at its largest. */
const MAX_FONT_SCALES = { title: 1.3, headline: 1.6 };

/** The title, with a back button on every screen outside the tabs. */
export default function ScreenHeader({ title, actions }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const isTextLarge = useIsTextLarge();
  const isWindowNarrow = useIsWindowNarrow();
  const isInStack = useNavigationState((state) => state.type === 'stack');
  const variant = isTextLarge || isWindowNarrow || title.length > LONG_TITLE_LENGTH ? 'headline' : 'title';
  return (
    <View style={styles.header}>
      {isInStack && (
        <IconButton icon="arrow-back" label={t('common.goBack')} onPress={() => navigation.goBack()} />
      )}
      <AppText
        variant={variant}
        role="heading"
        maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
        style={styles.title}
      >
        {title}
      </AppText>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.headerButton + 2 * spacing.gap,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.gap,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
  },
  title: { flex: 1, minWidth: 0 },
});
