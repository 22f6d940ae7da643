import LocalizedField from '../inputs/LocalizedField';
import TimetableField from '../timetable/TimetableField';

export default function ShuttleLineFields() {
  return (
    <>
      <LocalizedField name="name" />
      <LocalizedField name="fromStop" />
      <LocalizedField name="toStop" />
      <TimetableField name="departures" />
    </>
  );
}
