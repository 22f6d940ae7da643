import { View } from 'react-native';

import { useGridLayout } from '../../../hooks/useGridLayout';
import { useLocale } from '../../../hooks/useLocale';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { radii, sizes } from '../../../styles/metrics';
import AppText from '../../AppText';
import Icon from '../../Icon';
import Touchable from '../../Touchable';

const CHIP_GAP = 6;
const MIN_CHIP_WIDTH = { plain: 54, removable: 68 };

/** A grid of departure times. With `onRemove`, each is a button that removes its time. */
export default function TimeChips({ times, onRemove }) {
  const styles = useStyles();
  const { cellWidth, onLayout } = useGridLayout(MIN_CHIP_WIDTH[onRemove ? 'removable' : 'plain'], CHIP_GAP);
  return (
    <View style={styles.grid} onLayout={onLayout}>
      {times.map((time) => (
        <TimeChip key={time} time={time} minWidth={cellWidth} onRemove={onRemove} />
      ))}
    </View>
  );
}

function TimeChip({ time, minWidth, onRemove }) {
  const { t } = useLocale();
  const styles = useStyles();
  const text = (
    <AppText variant="strong" isTabular>
      {time}
    </AppText>
  );
  if (!onRemove) {
    return <View style={[styles.chip, { minWidth }]}>{text}</View>;
  }
  return (
    <Touchable
      aria-label={t('editor.form.remove', { label: time })}
      onPress={() => onRemove(time)}
      style={[styles.chip, styles.removable, { minWidth }]}
    >
      {text}
      <Icon name="close" size={14} color="onSurfaceSubtle" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: CHIP_GAP },
  chip: {
    paddingHorizontal: 2,
    paddingVertical: 6,
    borderRadius: radii.badge,
    backgroundColor: colors.surfaceVariant,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
  },
  removable: { minHeight: sizes.touchTarget, borderRadius: radii.tile },
}));
