import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { useLocale } from '../../../hooks/useLocale';
import { layout } from '../../../styles/layout';
import { toHongKongTime } from '../../../utils/hongKongTime';
import IconButton from '../../IconButton';
import DateButton from './DateButton';
import FieldGroup from './FieldGroup';
import WrappingColumns from './WrappingColumns';

/** An optional instant, picked as a date and a time in Hong Kong. A first date takes `defaultTime`. */
export default function InstantField({ name, placeholder, defaultTime, revalidates, hint }) {
  const { t } = useLocale();
  const { field, fieldState } = useController({ name, rules: { deps: revalidates } });
  const label = t(`editor.fields.${name}`);
  const date = field.value && toHongKongTime(field.value).format('YYYY-MM-DD');
  const time = field.value ? toHongKongTime(field.value).format('HH:mm') : defaultTime;
  const setInstant = (newDate, newTime) => field.onChange(toHongKongTime(`${newDate}T${newTime}`).format());

  return (
    <FieldGroup names={[name]} hint={hint}>
      <WrappingColumns minWidth={150}>
        <DateButton
          mode="date"
          label={label}
          placeholder={placeholder}
          value={date}
          onChange={(newDate) => setInstant(newDate, time)}
          hasError={fieldState.invalid}
        />
        {date && (
          <View style={layout.row}>
            <DateButton
              mode="time"
              label={t('editor.form.time')}
              spokenLabel={`${label}, ${t('editor.form.time')}`}
              value={time}
              onChange={(newTime) => setInstant(date, newTime)}
              hasError={fieldState.invalid}
            />
            <IconButton
              icon="close"
              label={t('editor.form.clear', { label })}
              onPress={() => field.onChange(null)}
            />
          </View>
        )}
      </WrappingColumns>
    </FieldGroup>
  );
}
