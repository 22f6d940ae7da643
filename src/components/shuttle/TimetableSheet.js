import { useState } from 'react';

import { useLocale } from '../../hooks/useLocale';
import { listTimetable } from '../../utils/departures';
import { classifyDay, DAY_TYPES } from '../../utils/serviceDays';
import Banner from '../Banner';
import SegmentedControl from '../SegmentedControl';
import Sheet from '../Sheet';
import DepartureGrid from './DepartureGrid';

/** A line's regular timetable for each day type, opened on that of `dayStart`. */
export default function TimetableSheet({ schedule: { line, holidays }, dayStart, onClose }) {
  const { t, localize } = useLocale();
  const [dayType, setDayType] = useState(() => classifyDay(dayStart, holidays).dayType);
  const departures = listTimetable(line, dayType, dayStart);
  // The day types are in the footer, which stays in place as the sheet's height follows the grid.
  const dayTypeControl = (
    <SegmentedControl
      label={t('shuttle.timetableDays')}
      options={DAY_TYPES.map((value) => ({ value, label: t(`shuttle.dayTypes.${value}`) }))}
      value={dayType}
      onChange={setDayType}
    />
  );
  return (
    <Sheet title={localize(line.name)} footer={dayTypeControl} onClose={onClose}>
      {departures.length > 0 ? (
        <DepartureGrid departures={departures} getState={() => 'upcoming'} />
      ) : (
        <Banner icon="moon-outline" tone="neutral" title={t('shuttle.noService')} />
      )}
    </Sheet>
  );
}
