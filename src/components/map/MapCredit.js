import { StyleSheet } from 'react-native';

import { useLocale } from '../../hooks/useLocale';
import AppText from '../AppText';

/** The attribution that the ODbL requires wherever routes or places are shown. */
export default function MapCredit({ style }) {
  const { t } = useLocale();
  return (
    <AppText variant="caption" maxFontSizeMultiplier={1.3} style={[styles.credit, style]}>
      {t('journey.credit')}
    </AppText>
  );
}

const styles = StyleSheet.create({
  credit: { fontSize: 11, textAlign: 'center' },
});
