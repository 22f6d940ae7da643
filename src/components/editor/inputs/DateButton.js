import { useState } from 'react';

import { useLocale } from '../../../hooks/useLocale';
import { useServices } from '../../../hooks/useServices';
import { formatCalendarDate } from '../../../utils/formatters';
import { toHongKongTime } from '../../../utils/hongKongTime';
import PickerButton from './PickerButton';

/** Picks a `date` (YYYY-MM-DD) or a `time` (HH:mm). Without a value, the picker opens at today in Hong Kong. */
export default function DateButton({ mode, value, onChange, label, spokenLabel = label, ...buttonProps }) {
  const { t } = useLocale();
  const { DatePicker, clock } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(selectedValue) {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <PickerButton
        label={label}
        spokenLabel={spokenLabel}
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        valueText={value && mode === 'date' ? formatCalendarDate(value, 'date', t) : value}
        onPress={() => setIsOpen(true)}
        {...buttonProps}
      />
      {isOpen && (
        <DatePicker
          title={spokenLabel}
          mode={mode}
          value={value ?? toHongKongTime(clock.getTime()).format('YYYY-MM-DD')}
          onSelect={selectValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
