import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import Button from '../../components/Button';
import Sheet from '../../components/Sheet';
import { useLocale } from '../../hooks/useLocale';

const VALUE_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };
const IOS_LOCALES = { en: 'en-GB', zh: 'zh-Hant-HK' };

// Values are parsed and formatted in the phone's own zone, which the picker displays, so the zone cancels
// out. Noon and 1 January avoid the hour that daylight saving skips.
const parseValue = (mode, value) =>
  moment(mode === 'date' ? `${value}T12:00` : `2001-01-01T${value}`).toDate();
const formatValue = (mode, date) => moment(date).format(VALUE_FORMATS[mode]);

function AndroidDatePicker({ mode, value, onSelect, onClose }) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: parseValue(mode, value),
      is24Hour: true,
      onValueChange: (_event, date) => onSelect(formatValue(mode, date)),
      onDismiss: onClose,
      onError: onClose,
    }),
  );
  useEffect(() => {
    openDialog();
  }, []);
  return null;
}

function IosDatePicker({ title, mode, value, onSelect, onClose }) {
  const { t, language } = useLocale();
  const { colors, dark } = useTheme();
  const [date, setDate] = useState(() => parseValue(mode, value));
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={() => onSelect(formatValue(mode, date))} />}
    >
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={date}
        onValueChange={(_event, selectedDate) => setDate(selectedDate)}
        locale={IOS_LOCALES[language]}
        themeVariant={dark ? 'dark' : 'light'}
        accentColor={colors.primary}
        style={styles.picker}
      />
    </Sheet>
  );
}

/** The system's picker, open while it is mounted. `mode` is `date` (YYYY-MM-DD) or `time` (HH:mm). */
export const DatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
