import { Fragment } from 'react';

import { useLocale } from '../../../hooks/useLocale';
import { listDayTimes } from '../../../utils/editor/timetableTimes';
import { joinDetails } from '../../../utils/formatters';
import { DAY_TYPES } from '../../../utils/serviceDays';
import AppText from '../../AppText';
import SectionLabel from '../../SectionLabel';
import TimeChips from './TimeChips';

/** Imported `departures` by day type, with what the import does to the line's current ones. */
export default function TimetablePreview({ departures }) {
  const { t } = useLocale();
  return (
    <>
      <AppText color="onSurfaceVariant">{t('editor.imports.timetable.previewHint')}</AppText>
      {DAY_TYPES.map((dayType) => {
        const times = listDayTimes(departures, dayType);
        const countText = times.length > 0 && t('editor.timetable.count', { count: times.length });
        return (
          <Fragment key={dayType}>
            <SectionLabel>{joinDetails(t(`shuttle.dayTypes.${dayType}`), countText)}</SectionLabel>
            {countText ? (
              <TimeChips times={times} />
            ) : (
              <AppText variant="caption">{t('editor.imports.timetable.dayKept')}</AppText>
            )}
          </Fragment>
        );
      })}
    </>
  );
}
