import { FormProvider, useForm, useWatch } from 'react-hook-form';

import { useLocale } from '../../../hooks/useLocale';
import { listTimesInRange, parseTime } from '../../../utils/editor/timetableTimes';
import FormError from '../FormError';
import FieldGroup from '../inputs/FieldGroup';
import NumberInput from '../inputs/NumberInput';
import TextField from '../inputs/TextField';
import WrappingColumns from '../inputs/WrappingColumns';
import AddTimesSheet from './AddTimesSheet';
import { TIME_INPUT_PROPS } from './timeInputProps';

const MAX_INTERVAL_MINUTES = 720;
const EXAMPLE_TIMES = { first: '08:00', last: '10:00' };

function listTimes({ first, last, interval }, existingTimes) {
  const [firstTime, lastTime] = [first, last].map((text) => parseTime(text));
  const isComplete = firstTime && lastTime && Number.isInteger(interval) && interval > 0;
  return isComplete ? listTimesInRange(firstTime, lastTime, interval, existingTimes) : [];
}

export default function FillRangeSheet({ existingTimes, onAdd, ...sheetProps }) {
  const { t } = useLocale();
  const form = useForm({ defaultValues: { interval: 15, first: '', last: '' } });
  const times = listTimes(useWatch({ control: form.control }), existingTimes);
  const validateTime = (value) =>
    Boolean(parseTime(value)) || t('editor.importErrors.invalid_time', { value });

  function addTimes() {
    if (times.length > 0) {
      onAdd(times);
    } else {
      form.setError('root', { message: t('editor.timetable.rangeReversed') });
    }
  }

  return (
    <FormProvider {...form}>
      <AddTimesSheet
        title={t('editor.timetable.fill')}
        times={times}
        onSubmit={form.handleSubmit(addTimes)}
        {...sheetProps}
      >
        <WrappingColumns>
          {Object.entries(EXAMPLE_TIMES).map(([name, example]) => (
            <TextField
              key={name}
              name={name}
              label={t(`editor.timetable.${name}`)}
              placeholder={example}
              validate={validateTime}
              {...TIME_INPUT_PROPS}
            />
          ))}
        </WrappingColumns>
        <FieldGroup names={['interval']}>
          <NumberInput
            name="interval"
            label={t('editor.timetable.interval')}
            min={1}
            max={MAX_INTERVAL_MINUTES}
          />
        </FieldGroup>
        {times.length === 0 && <FormError />}
      </AddTimesSheet>
    </FormProvider>
  );
}
