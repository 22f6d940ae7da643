import { useState } from 'react';
import { useTheme } from 'react-native-paper';

import Button from '../../src/components/Button';
import Sheet from '../../src/components/Sheet';
import { useLocale } from '../../src/hooks/useLocale';
import { radii, spacing } from '../../src/styles/metrics';
import { FONT_FAMILY } from '../../src/styles/typography';

/** The browser's date or time input in a sheet. */
export function DatePicker({ title, mode, value, onSelect, onClose }) {
  const { t } = useLocale();
  const { colors } = useTheme();
  const [selectedValue, setSelectedValue] = useState(value);
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Button label={t('common.done')} disabled={!selectedValue} onPress={() => onSelect(selectedValue)} />
      }
    >
      <input
        type={mode}
        aria-label={title}
        value={selectedValue}
        onChange={(event) => setSelectedValue(event.target.value)}
        style={{
          padding: spacing.card,
          border: `1px solid ${colors.outline}`,
          borderRadius: radii.control,
          background: 'none',
          color: colors.onSurface,
          font: `500 20px ${FONT_FAMILY}`,
        }}
      />
    </Sheet>
  );
}
