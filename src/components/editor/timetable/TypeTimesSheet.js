import { FormProvider, useForm, useWatch } from 'react-hook-form';

import { usePendingInput } from '../../../hooks/editor/usePendingInput';
import { useLocale } from '../../../hooks/useLocale';
import { parseTimeList } from '../../../utils/editor/timetableTimes';
import TextField from '../inputs/TextField';
import AddTimesSheet from './AddTimesSheet';
import { TIME_INPUT_PROPS } from './timeInputProps';

/** Stays mounted while closed, so that closing it by mistake keeps the typed times. */
export default function TypeTimesSheet({ isOpen, existingTimes, onAdd, ...sheetProps }) {
  const { t } = useLocale();
  const form = useForm({ defaultValues: { text: '' } });
  const typedText = useWatch({ control: form.control, name: 'text' });
  const { times = [] } = parseTimeList(typedText, existingTimes);
  usePendingInput(typedText.trim() !== '');

  function validateTimes(text) {
    const { invalidText } = parseTimeList(text, existingTimes);
    return !invalidText || t('editor.importErrors.invalid_time', { value: invalidText });
  }

  function addTimes() {
    form.reset();
    onAdd(times);
  }

  if (!isOpen) {
    return null;
  }
  return (
    <FormProvider {...form}>
      <AddTimesSheet
        title={t('editor.timetable.type')}
        times={times}
        onSubmit={form.handleSubmit(addTimes)}
        {...sheetProps}
      >
        <TextField
          name="text"
          label={t('editor.timetable.times')}
          placeholder="08:00, 08:30, 18:15"
          validate={validateTimes}
          lengthLimit={Infinity}
          multiline
          autoFocus
          {...TIME_INPUT_PROPS}
        />
      </AddTimesSheet>
    </FormProvider>
  );
}
