import { useEffect } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useLocale } from '../../hooks/useLocale';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { layout } from '../../styles/layout';
import { radii, sizes, spacing } from '../../styles/metrics';
import Touchable from '../Touchable';

/** How far the handle's touch target reaches above the visible edge of the sheet. */
export const HANDLE_OVERHANG = 18;

/** A released sheet settles at the height nearer to where it would be after moving on for this long. */
const FLING_SECONDS = 0.2;

/** A sheet with two heights. Its handle can be dragged or pressed, unless `isLocked`. */
export default function DraggableSheet({
  collapsedHeight,
  expandedHeight,
  isExpanded,
  isLocked,
  onExpandedChange,
  footer,
  children,
}) {
  const { t } = useLocale();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const restingHeight = isExpanded ? expandedHeight : collapsedHeight;
  const height = useSharedValue(restingHeight);
  const wasDragged = useSharedValue(false);
  const heightStyle = useAnimatedStyle(() => ({ height: height.get() }));

  useEffect(() => {
    height.set(withTiming(restingHeight));
  }, [height, restingHeight]);

  const dragGesture = Gesture.Pan()
    .enabled(!isLocked)
    .activeOffsetY([-spacing.small, spacing.small])
    .onBegin(() => wasDragged.set(false))
    .onUpdate(({ translationY }) => {
      wasDragged.set(true);
      height.set(clamp(restingHeight - translationY, collapsedHeight, expandedHeight));
    })
    .onEnd(({ translationY, velocityY }) => {
      const projectedHeight = restingHeight - translationY - velocityY * FLING_SECONDS;
      const shouldExpand = projectedHeight > (collapsedHeight + expandedHeight) / 2;
      height.set(withTiming(shouldExpand ? expandedHeight : collapsedHeight));
      scheduleOnRN(onExpandedChange, shouldExpand);
    });

  function handlePress() {
    // The release that ends a drag is not a press.
    if (!wasDragged.get()) {
      onExpandedChange(!isExpanded);
    }
    wasDragged.set(false);
  }

  return (
    <Animated.View style={[styles.sheet, { paddingBottom: insets.bottom }, heightStyle]}>
      <View style={styles.background} />
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <Touchable
            aria-label={t(isExpanded ? 'journey.map.collapse' : 'journey.map.expand')}
            aria-expanded={isExpanded}
            disabled={isLocked}
            onPress={handlePress}
            style={styles.handleTarget}
          >
            <View style={styles.handle} />
          </Touchable>
        </View>
      </GestureDetector>
      {children}
      {footer && <View style={styles.footer}>{footer}</View>}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sheet: { flexShrink: 1 },
  background: {
    position: 'absolute',
    top: HANDLE_OVERHANG,
    // The side and bottom borders lie outside the screen.
    right: -1,
    bottom: -1,
    left: -1,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: `0 -4px 24px ${colors.shadow}`,
  },
  handleTarget: {
    height: sizes.touchTarget,
    paddingTop: HANDLE_OVERHANG,
    alignItems: 'center',
    justifyContent: 'center',
  },
  handle: { width: 36, height: 4, borderRadius: 2, backgroundColor: colors.outline },
  footer: {
    ...layout.row,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.gap,
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
  },
}));
