import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../../hooks/useLocale';
import { BAND_COLOURS } from '../../../styles/bandColours';
import { layout } from '../../../styles/layout';
import { radii, sizes } from '../../../styles/metrics';
import Icon from '../../Icon';
import SectionLabel from '../../SectionLabel';
import Touchable from '../../Touchable';
import FieldGroup from './FieldGroup';

/** A required #RRGGBB colour. A stored colour outside the palette stays on offer. */
export default function ColourField({ name }) {
  const { t } = useLocale();
  const { field, formState } = useController({ name, rules: { required: t('editor.form.chooseOne') } });
  const storedColour = formState.defaultValues[name].toUpperCase();
  const isStoredColourListed = !storedColour || Object.values(BAND_COLOURS).includes(storedColour);
  const colours = isStoredColourListed ? BAND_COLOURS : { ...BAND_COLOURS, stored: storedColour };
  const label = t(`editor.fields.${name}`);

  return (
    <>
      <SectionLabel>{label}</SectionLabel>
      <FieldGroup names={[name]}>
        <View role="radiogroup" aria-label={label} style={layout.wrappingRow}>
          {Object.entries(colours).map(([colourName, colour]) => {
            const isSelected = colour === field.value.toUpperCase();
            return (
              <Touchable
                key={colourName}
                role="radio"
                aria-label={t(`editor.choices.colour.${colourName}`)}
                aria-checked={isSelected}
                onPress={() => field.onChange(colour)}
                style={[styles.swatch, { backgroundColor: colour }]}
              >
                {isSelected && <Icon name="checkmark-circle" size={28} color="onGold" />}
              </Touchable>
            );
          })}
        </View>
      </FieldGroup>
    </>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: '17%',
    flexGrow: 1,
    maxWidth: '20%',
    height: sizes.button,
    borderRadius: radii.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
