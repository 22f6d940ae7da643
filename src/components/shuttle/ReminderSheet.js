import { useState } from 'react';
import { useSelector } from 'react-redux';

import { useLocale } from '../../hooks/useLocale';
import { useReminderRequest } from '../../hooks/useReminderRequest';
import { useServices } from '../../hooks/useServices';
import { selectNow } from '../../store/deviceSlice';
import { formatDepartureTime } from '../../utils/departureText';
import { formatMinutes } from '../../utils/formatters';
import { getAlertTime, listLeadMinutes, listRemindableDepartures } from '../../utils/reminders';
import AppText from '../AppText';
import Banner from '../Banner';
import Button from '../Button';
import FieldError from '../FieldError';
import SectionLabel from '../SectionLabel';
import SegmentedControl from '../SegmentedControl';
import Sheet from '../Sheet';
import DepartureStepper from './DepartureStepper';

const DEFAULT_LEAD_MINUTES = 10;

function ReminderForm({ line, departures, initialDeparture, now, onClose }) {
  const { t, localize } = useLocale();
  const { notifications } = useServices();
  const { requestReminder, isDenied, errorMessage } = useReminderRequest(onClose);
  const [chosenDeparture, setChosenDeparture] = useState(initialDeparture);
  const [chosenLeadMinutes, setChosenLeadMinutes] = useState(DEFAULT_LEAD_MINUTES);

  // A choice can lapse while the sheet is open; the nearest valid one takes its place.
  const departure = departures.find((time) => time >= chosenDeparture) ?? departures[0];
  const leadOptions = listLeadMinutes(departure, now);
  const leadMinutes = Math.min(chosenLeadMinutes, Math.max(...leadOptions));
  const reminder = { lineId: line.id, lineName: line.name, departure, leadMinutes };

  return (
    <>
      <DepartureStepper
        lineName={localize(line.name)}
        departures={departures}
        value={departure}
        now={now}
        onChange={setChosenDeparture}
      />
      <SectionLabel>{t('shuttle.reminder.leadTime')}</SectionLabel>
      <SegmentedControl
        label={t('shuttle.reminder.leadTime')}
        options={leadOptions.map((value) => ({
          value,
          label: formatMinutes(value, t),
          spokenLabel: formatMinutes(value, t, 'spoken'),
        }))}
        value={leadMinutes}
        onChange={setChosenLeadMinutes}
      />
      <AppText variant="caption">
        {t('shuttle.reminder.alertAt', { time: formatDepartureTime(getAlertTime(reminder)) })}
      </AppText>
      {isDenied && (
        <>
          <Banner
            icon="notifications-off-outline"
            tone="error"
            title={t('shuttle.reminder.denied')}
            message={t('shuttle.reminder.deniedHelp')}
          />
          <Button
            variant="secondary"
            label={t('shuttle.reminder.openSettings')}
            onPress={notifications.openSettings}
          />
        </>
      )}
      <FieldError message={errorMessage} />
      <Button
        icon="notifications"
        label={t('shuttle.reminder.confirm')}
        onPress={() => requestReminder(reminder)}
      />
    </>
  );
}

export default function ReminderSheet({ schedule, initialDeparture, onClose }) {
  const { t } = useLocale();
  const now = useSelector(selectNow);
  const departures = listRemindableDepartures(schedule, now);
  return (
    <Sheet title={t('shuttle.reminder.title')} onClose={onClose}>
      {departures.length > 0 ? (
        <ReminderForm
          line={schedule.line}
          departures={departures}
          initialDeparture={initialDeparture}
          now={now}
          onClose={onClose}
        />
      ) : (
        <Banner icon="notifications-off-outline" tone="neutral" title={t('shuttle.reminder.none')} />
      )}
    </Sheet>
  );
}
