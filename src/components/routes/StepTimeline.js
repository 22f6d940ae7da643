import { View } from 'react-native';

import { useLocale } from '../../hooks/useLocale';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { sizes, spacing } from '../../styles/metrics';
import AppText from '../AppText';
import Badge from '../Badge';
import Icon from '../Icon';
import Touchable from '../Touchable';

/** Lists the steps of an indoor route. Steps before `activeIndex` are ticked; `onSelect` makes each a button. */
export default function StepTimeline({ steps, activeIndex = -1, onSelect }) {
  return (
    <View>
      {steps.map((step, index) => (
        <StepRow
          key={index}
          step={step}
          index={index}
          activeIndex={activeIndex}
          isLast={index === steps.length - 1}
          onSelect={onSelect}
        />
      ))}
    </View>
  );
}

function StepRow({ step, index, activeIndex, isLast, onSelect }) {
  const { localize } = useLocale();
  const styles = useStyles();
  const isDone = index < activeIndex;
  const isActive = index === activeIndex;
  const Container = onSelect ? Touchable : View;
  const buttonProps = onSelect && { onPress: () => onSelect(index), 'aria-selected': isActive };
  return (
    <Container accessible style={styles.row} {...buttonProps}>
      <View style={styles.rail}>
        <View style={[styles.connector, index === 0 && styles.hidden]} />
        <View style={[styles.marker, index <= activeIndex && styles.reachedMarker]}>
          {isDone ? (
            <Icon name="checkmark" size={15} color="onGold" />
          ) : (
            <AppText
              variant="badge"
              color={isActive ? 'onGold' : 'onSurfaceVariant'}
              maxFontSizeMultiplier={1.3}
            >
              {index + 1}
            </AppText>
          )}
        </View>
        <View style={[styles.connector, isLast && styles.hidden]} />
      </View>
      <AppText
        variant={isActive ? 'strong' : 'body'}
        color={isDone ? 'onSurfaceVariant' : 'onSurface'}
        style={styles.text}
      >
        {localize(step.text)}
      </AppText>
      {Boolean(step.floorLabel) && <Badge label={step.floorLabel} style={styles.floor} />}
    </Container>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  rail: { alignSelf: 'stretch', alignItems: 'center' },
  connector: { flex: 1, width: 2, backgroundColor: colors.outlineVariant },
  hidden: { opacity: 0 },
  marker: {
    minWidth: 26,
    minHeight: 26,
    borderRadius: 16,
    backgroundColor: colors.surfaceVariant,
    alignItems: 'center',
    justifyContent: 'center',
  },
  reachedMarker: { backgroundColor: colors.gold },
  text: { flex: 1, paddingVertical: 6 },
  floor: { maxWidth: '35%' },
}));
