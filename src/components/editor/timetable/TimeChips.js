import { View } from 'react-native';

import { useLocale } from '../../../hooks/useLocale';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { radii, sizes } from '../../../styles/metrics';
import AppText from '../../AppText';
import Icon from '../../Icon';
import Touchable from '../../Touchable';

/** A grid of departure times. With `onRemove`, each is a button that removes its time. */
export default function TimeChips({ times, onRemove }) {
  const { t } = useLocale();
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {times.map((time) => {
        const text = (
          <AppText variant="strong" isTabular>
            {time}
          </AppText>
        );
        return (
          <View key={time} style={onRemove ? styles.wideCell : styles.cell}>
            {onRemove ? (
              <Touchable
                aria-label={t('editor.form.remove', { label: time })}
                onPress={() => onRemove(time)}
                style={[styles.chip, styles.removable]}
              >
                {text}
                <Icon name="close" size={14} color="onSurfaceSubtle" />
              </Touchable>
            ) : (
              <View style={styles.chip}>{text}</View>
            )}
          </View>
        );
      })}
    </View>
  );
}

const CELL_PADDING = 3;

const useStyles = createThemedStyles((colors) => ({
  grid: { margin: -CELL_PADDING, flexDirection: 'row', flexWrap: 'wrap' },
  cell: { minWidth: '20%', padding: CELL_PADDING },
  wideCell: { minWidth: '25%', padding: CELL_PADDING },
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
