import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';

import { useBuilding } from '../../hooks/useContent';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import { selectNow } from '../../store/deviceSlice';
import { settingsChanged } from '../../store/settingsSlice';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/metrics';
import { getDayPeriod } from '../../utils/timeOfDay';
import AppText from '../AppText';
import IconButton from '../IconButton';

const DEFAULT_ARTWORK = {
  day: require('../../../assets/hero-day.webp'),
  night: require('../../../assets/hero-night.webp'),
};
const ARTWORK_ASPECT_RATIO = 780 / 860;

/** The share of the artwork's height above the first card; the rest fades out behind the cards. */
const UNCOVERED_FRACTION = 0.68;

export default function HomeHero() {
  const { t, localize } = useLocale();
  const { apiUrl, haptics } = useServices();
  const { colors, dark, name: themeName } = useTheme();
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const building = useBuilding();
  const dayPeriod = useSelector((state) => getDayPeriod(selectNow(state)));
  const artworkHeight = useWindowDimensions().width / ARTWORK_ASPECT_RATIO;
  const photoPath = dark ? building?.heroNightUrl : building?.heroDayUrl;
  const clearBackground = `${colors.background}00`;

  function toggleTheme() {
    haptics.signalSelection();
    dispatch(settingsChanged({ themeMode: dark ? 'day' : 'night' }));
  }

  return (
    <View style={{ minHeight: artworkHeight * UNCOVERED_FRACTION }}>
      <View style={[styles.artwork, { height: artworkHeight }]} aria-hidden>
        <Image
          testID={`hero-${themeName}`}
          source={DEFAULT_ARTWORK[themeName]}
          alt=""
          style={StyleSheet.absoluteFill}
        />
        {Boolean(photoPath) && (
          <>
            <Image source={{ uri: apiUrl + photoPath }} alt="" style={StyleSheet.absoluteFill} />
            <LinearGradient
              colors={[`${colors.background}E6`, `${colors.background}B3`, clearBackground]}
              locations={[0, 0.35, 0.6]}
              style={StyleSheet.absoluteFill}
            />
          </>
        )}
        <LinearGradient
          colors={[clearBackground, colors.background]}
          locations={[0.78, 1]}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <View style={[styles.header, { paddingTop: insets.top + spacing.gap }]}>
        <View style={[layout.fill, styles.titles]}>
          <AppText variant="label" color="onSurface" maxFontSizeMultiplier={1.5}>
            {t(`home.greeting.${dayPeriod}`)}
          </AppText>
          <AppText variant="display" role="heading" maxFontSizeMultiplier={1.3} style={styles.name}>
            {building ? localize(building.name) : t('common.appName')}
          </AppText>
        </View>
        <IconButton
          icon={dark ? 'sunny-outline' : 'moon-outline'}
          color="primary"
          label={t(dark ? 'home.switchToDay' : 'home.switchToNight')}
          onPress={toggleTheme}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: { position: 'absolute', top: 0, left: 0, right: 0 },
  header: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter, flexDirection: 'row' },
  titles: { paddingTop: spacing.card, gap: 6, alignItems: 'flex-start' },
  // Wraps the name before it reaches the tower, which stands right of centre in the artwork.
  name: { maxWidth: '72%', minWidth: 190 },
});
