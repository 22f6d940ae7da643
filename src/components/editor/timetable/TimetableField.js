import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { MAX_DEPARTURE_COUNT } from '../../../config/editorLimits';
import { useLocale } from '../../../hooks/useLocale';
import { applyImport, listDayTimes, replaceDayTimes } from '../../../utils/editor/timetableTimes';
import { DAY_TYPES } from '../../../utils/serviceDays';
import Button from '../../Button';
import SectionLabel from '../../SectionLabel';
import SegmentedControl from '../../SegmentedControl';
import FieldGroup from '../inputs/FieldGroup';
import WrappingColumns from '../inputs/WrappingColumns';
import DayTimesCard from './DayTimesCard';
import FillRangeSheet from './FillRangeSheet';
import TimetableImport from './TimetableImport';
import TypeTimesSheet from './TypeTimesSheet';

/** A line's departures, one day type at a time. Nothing is stored until the form is saved. */
export default function TimetableField({ name }) {
  const { t } = useLocale();
  const { getValues } = useFormContext();
  const [dayType, setDayType] = useState(DAY_TYPES[0]);
  const [openSheet, setOpenSheet] = useState(null);
  const validate = ({ length }) =>
    length <= MAX_DEPARTURE_COUNT ||
    t('editor.importErrors.too_many_departures', { value: MAX_DEPARTURE_COUNT });
  const { field } = useController({ name, rules: { validate } });
  const times = listDayTimes(field.value, dayType);
  const dayName = t(`shuttle.dayTypes.${dayType}`);

  // Reads the current value, because an undo runs after later changes.
  function updateTimes(getNewTimes) {
    const departures = getValues(name);
    field.onChange(replaceDayTimes(departures, dayType, getNewTimes(listDayTimes(departures, dayType))));
  }

  function addTimes(addedTimes) {
    setOpenSheet(null);
    updateTimes((currentTimes) => [...currentTimes, ...addedTimes]);
  }

  function removeTimes(removedTimes) {
    updateTimes((currentTimes) => currentTimes.filter((time) => !removedTimes.includes(time)));
  }

  const sheetProps = { dayName, existingTimes: times, onAdd: addTimes, onClose: () => setOpenSheet(null) };
  return (
    <>
      <SectionLabel>{t('editor.fields.departures')}</SectionLabel>
      <SegmentedControl
        label={t('editor.timetable.days')}
        options={DAY_TYPES.map((value) => ({ value, label: t(`shuttle.dayTypes.${value}`) }))}
        value={dayType}
        onChange={setDayType}
      />
      <FieldGroup names={[name]}>
        <DayTimesCard dayName={dayName} times={times} onAdd={addTimes} onRemove={removeTimes} />
      </FieldGroup>
      <WrappingColumns minWidth={150}>
        <Button
          variant="secondary"
          icon="keypad-outline"
          label={t('editor.timetable.type')}
          onPress={() => setOpenSheet('type')}
        />
        <Button
          variant="secondary"
          icon="repeat"
          label={t('editor.timetable.fill')}
          onPress={() => setOpenSheet('fill')}
        />
      </WrappingColumns>
      <TimetableImport onImport={(departures) => field.onChange(applyImport(field.value, departures))} />
      <TypeTimesSheet isOpen={openSheet === 'type'} {...sheetProps} />
      {openSheet === 'fill' && <FillRangeSheet {...sheetProps} />}
    </>
  );
}
