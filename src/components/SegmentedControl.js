import { View } from 'react-native';

import { useServices } from '../hooks/useServices';
import { createThemedStyles } from '../styles/createThemedStyles';
import { radii, sizes } from '../styles/metrics';
import AppText from './AppText';
import GoldFill from './GoldFill';
import Icon from './Icon';
import Touchable from './Touchable';

/**
 * `options` is `[{value, label, spokenLabel?, icon?}]`. `isStacked` puts each icon above its label.
 * An option's `renderContent(color)` replaces its icon and label.
 * Segments wrap onto further rows when large text does not fit on one.
 */
export default function SegmentedControl({ label, options, value, onChange, isStacked = false }) {
  const { haptics } = useServices();
  const styles = useStyles();
  // Nearly equal widths, with slack for a label that is longer than the rest.
  const minWidth = `${85 / options.length}%`;

  function selectOption(option) {
    haptics.signalSelection();
    onChange(option.value);
  }

  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onGold' : 'onSurfaceVariant';
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-label={option.spokenLabel ?? option.label}
            aria-selected={isSelected}
            onPress={() => selectOption(option)}
            style={[styles.segment, isStacked && styles.stackedSegment, { minWidth }]}
          >
            {isSelected && <GoldFill borderRadius={radii.control} />}
            {option.renderContent ? (
              option.renderContent(color)
            ) : (
              <>
                {option.icon && <Icon name={option.icon} size={isStacked ? 19 : 17} color={color} />}
                <AppText variant={isStacked ? 'badge' : 'strong'} color={color}>
                  {option.label}
                </AppText>
              </>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    padding: 4,
    borderRadius: radii.button,
    backgroundColor: colors.surfaceVariant,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  segment: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 5,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  stackedSegment: { flexDirection: 'column', gap: 2, paddingVertical: 8 },
}));
