import { StyleSheet, View } from 'react-native';

import { TRAVEL_MODE_ICONS, TRAVEL_MODES } from '../../config/travel';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { useIsWindowNarrow } from '../../hooks/useIsWindowNarrow';
import { useLocale } from '../../hooks/useLocale';
import { estimateEmissions, formatKilograms } from '../../utils/emissions';
import { joinDetails } from '../../utils/formatters';
import { formatDuration } from '../../utils/journeyFormatters';
import AppText from '../AppText';
import Icon from '../Icon';
import SegmentedControl from '../SegmentedControl';

/** Larger text wraps the tabs onto two rows, which push the directions out of the sheet. */
const MAX_FONT_SCALE = 1.4;

/** Returns the route of a response, or its fastest itinerary, as `{durationSeconds, legs}`. */
function findBestOption({ route, itineraries }, mode) {
  return route ? { ...route, legs: [{ ...route, mode }] } : itineraries?.[0];
}

function describeResponse(data, mode, t, width) {
  const option = data && findBestOption(data, mode);
  if (!option) {
    return { duration: data && t('journey.noOption') };
  }
  const mass = formatKilograms(estimateEmissions(option.legs), t, width);
  return {
    duration: formatDuration(option.durationSeconds, t, width),
    emissions: t(width === 'spoken' ? 'journey.spokenEmissions' : 'journey.emissions', { mass }),
  };
}

/** Chooses the travel mode, and compares the time and emissions of the three. */
export default function ModeTabs({ results, mode, onChange }) {
  const { t } = useLocale();
  const options = TRAVEL_MODES.map((value) => {
    const { data, isPending } = results[value];
    const spoken = describeResponse(data, value, t, 'spoken');
    return {
      value,
      spokenLabel: joinDetails(t(`journey.spokenModes.${value}`), spoken.duration, spoken.emissions),
      renderContent: (color) => <ModeFigures mode={value} data={data} isPending={isPending} color={color} />,
    };
  });
  return (
    <SegmentedControl label={t('journey.modeLabel')} options={options} value={mode} onChange={onChange} />
  );
}

function ModeFigures({ mode, data, isPending, color }) {
  const { t } = useLocale();
  const isTextLarge = useIsTextLarge();
  const isWindowNarrow = useIsWindowNarrow();
  const hasIcon = !isTextLarge && !isWindowNarrow;
  const textProps = { color, maxFontSizeMultiplier: MAX_FONT_SCALE };
  const { duration, emissions } = describeResponse(data, mode, t, 'short');
  return (
    <View style={styles.figures}>
      <View style={styles.name}>
        {hasIcon && <Icon name={TRAVEL_MODE_ICONS[mode]} size={16} color={color} />}
        <AppText variant="strong" {...textProps}>
          {t(`journey.modes.${mode}`)}
        </AppText>
      </View>
      {/* Both lines keep their height while a request is pending, so the sheet does not jump. */}
      {(Boolean(data) || isPending) && (
        <>
          <AppText variant="badge" {...textProps}>
            {duration ?? '…'}
          </AppText>
          <AppText variant="badge" {...textProps} style={styles.emissions}>
            {emissions ?? '\u00A0'}
          </AppText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { minWidth: 70, paddingVertical: 6, alignItems: 'center' },
  name: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  emissions: { fontWeight: '500' },
});
