import { useNavigation } from '@react-navigation/native';
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { useLocale } from '../../hooks/useLocale';
import { useScopedState } from '../../hooks/useScopedState';
import { useServices } from '../../hooks/useServices';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { layout } from '../../styles/layout';
import { radii, sizes, spacing } from '../../styles/metrics';
import IconButton from '../IconButton';
import DraggableSheet, { HANDLE_OVERHANG } from './DraggableSheet';
import MapCredit from './MapCredit';

const HEADER_HEIGHT = sizes.headerButton + 2 * spacing.gap;
const CREDIT_HEIGHT = 20;
/** Google Maps throws when padding leaves no height, as it could in a split screen. */
const MIN_MAP_HEIGHT = 40;
const LARGE_TEXT_FRACTION = 0.68;
/** In a shorter window, a notice does not fit in the collapsed sheet. */
const MIN_HEIGHT_FOR_NOTICE = 700;

/**
 * A full-bleed map under a sheet. `scene` is the map's `{markers, lines, focusPoints}`.
 * `collapsedFraction` is the fraction of the window that the collapsed sheet covers; `isLockedOpen` keeps it expanded.
 * `hasNotice` expands it where a notice would otherwise be out of view.
 */
export default function SheetOverMap({
  scene,
  collapsedFraction,
  isLockedOpen,
  hasNotice = false,
  contentKey,
  ...sheetProps
}) {
  const { MapView } = useServices();
  const { t } = useLocale();
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isTextLarge = useIsTextLarge();
  const isNoticeHidden = hasNotice && (isTextLarge || height < MIN_HEIGHT_FOR_NOTICE);
  const [isExpanded, setIsExpanded] = useScopedState(isNoticeHidden, isNoticeHidden);
  const [isPanned, setIsPanned] = useScopedState(contentKey, false);

  const headerBottom = insets.top + HEADER_HEIGHT;
  const collapsedHeight = Math.round(height * (isTextLarge ? LARGE_TEXT_FRACTION : collapsedFraction));
  const sheetTop = collapsedHeight - HANDLE_OVERHANG;
  const mapBottomPadding = Math.min(sheetTop + CREDIT_HEIGHT, height - headerBottom - MIN_MAP_HEIGHT);

  // Called for every frame of a drag.
  function handlePan() {
    if (!isPanned) {
      setIsPanned(true);
    }
  }

  function recenterMap() {
    setIsPanned(false);
    setIsExpanded(false);
  }

  return (
    <View style={styles.screen}>
      <MapView
        {...scene}
        focusPoints={isPanned ? [] : scene.focusPoints}
        edgePadding={{
          top: headerBottom,
          right: spacing.gutter,
          bottom: mapBottomPadding,
          left: spacing.gutter,
        }}
        onPan={handlePan}
        style={StyleSheet.absoluteFill}
      />
      <MapCredit style={[styles.credit, { bottom: sheetTop + spacing.small }]} />
      <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
        <View style={[styles.header, { marginTop: insets.top }]}>
          <IconButton
            icon="arrow-back"
            label={t('common.goBack')}
            onPress={() => navigation.goBack()}
            style={styles.mapButton}
          />
          <IconButton
            icon="locate-outline"
            color="primary"
            label={t('journey.map.recenter')}
            onPress={recenterMap}
            style={styles.mapButton}
          />
        </View>
        <DraggableSheet
          collapsedHeight={collapsedHeight}
          expandedHeight={height - headerBottom + spacing.gap}
          isExpanded={isExpanded || isLockedOpen}
          isLocked={isLockedOpen}
          onExpandedChange={setIsExpanded}
          {...sheetProps}
        />
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { ...layout.fill, overflow: 'hidden', backgroundColor: colors.background },
  overlay: { ...layout.fill, justifyContent: 'space-between', pointerEvents: 'box-none' },
  header: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.gap,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  mapButton: { backgroundColor: colors.surfaceRaised, boxShadow: `0 2px 10px ${colors.shadow}` },
  credit: {
    position: 'absolute',
    right: spacing.gutter,
    paddingHorizontal: spacing.small,
    borderRadius: radii.badge,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
}));
