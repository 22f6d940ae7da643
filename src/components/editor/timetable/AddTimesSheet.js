import { useLocale } from '../../../hooks/useLocale';
import AppText from '../../AppText';
import Button from '../../Button';
import SectionLabel from '../../SectionLabel';
import EditorSheet from '../EditorSheet';
import TimeChips from './TimeChips';

/** A sheet of inputs (`children`) above a preview of the `times` that they would add to a day type. */
export default function AddTimesSheet({ title, dayName, times, onSubmit, onClose, children }) {
  const { t } = useLocale();
  const label =
    times.length > 0 ? t('editor.timetable.addCount', { count: times.length }) : t('editor.timetable.add');
  return (
    <EditorSheet title={title} onClose={onClose} footer={<Button label={label} onPress={onSubmit} />}>
      <SectionLabel>{dayName}</SectionLabel>
      {children}
      {times.length > 0 && <TimeChips times={times} />}
      <AppText variant="caption">{t('editor.timetable.midnightHint')}</AppText>
    </EditorSheet>
  );
}
