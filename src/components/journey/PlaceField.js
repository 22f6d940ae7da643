import { StyleSheet } from 'react-native';

import { MAX_ADDRESS_LENGTH } from '../../config/travel';
import { useLocale } from '../../hooks/useLocale';
import { layout } from '../../styles/layout';
import { sizes } from '../../styles/metrics';
import { joinDetails } from '../../utils/formatters';
import { nameTripEnd } from '../../utils/journeyFormatters';
import AppText from '../AppText';
import AppTextInput from '../AppTextInput';
import Touchable from '../Touchable';

/** The end of the trip that is not the tower: a text field, or once it is chosen, a button that reopens it. */
export default function PlaceField({ form, resolvedPlace }) {
  const locale = useLocale();
  const { t, localize } = locale;
  const { place, draft, isFromTower } = form;

  function submitDraft() {
    const address = draft?.trim();
    if (address) {
      form.choosePlace({ address });
    }
  }

  if (place && draft === null) {
    const shownPlace = resolvedPlace ?? place;
    const name = nameTripEnd(shownPlace, locale);
    const district = localize(shownPlace.district);
    return (
      <Touchable
        aria-label={t(isFromTower ? 'journey.changeDestination' : 'journey.changeStart', {
          name: joinDetails(name, district),
        })}
        onPress={() => form.setDraft(place.isDeviceLocation ? '' : name)}
        style={[styles.field, styles.chosen]}
      >
        <AppText style={styles.name}>{name}</AppText>
        {Boolean(district) && <AppText variant="caption">{district}</AppText>}
      </Touchable>
    );
  }
  return (
    <AppTextInput
      aria-label={t(isFromTower ? 'journey.destination' : 'journey.start')}
      placeholder={t(isFromTower ? 'journey.destinationPlaceholder' : 'journey.startPlaceholder')}
      value={draft ?? ''}
      autoFocus={draft !== null}
      selectTextOnFocus={Boolean(place)}
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_ADDRESS_LENGTH}
      onFocus={() => form.setDraft(draft ?? '')}
      onChangeText={form.setDraft}
      onSubmitEditing={submitDraft}
      style={styles.field}
    />
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, minHeight: sizes.touchTarget },
  chosen: {
    ...layout.wrappingRow,
    paddingVertical: 6,
    alignContent: 'center',
    alignItems: 'baseline',
    rowGap: 0,
  },
  name: { flexShrink: 1, fontSize: 16 },
});
