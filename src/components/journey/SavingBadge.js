import { useLocale } from '../../hooks/useLocale';
import { estimateSaving, formatKilograms } from '../../utils/emissions';
import Badge from '../Badge';

/** What `legs` save against `drivingRoute`; nothing when they save nothing. */
export default function SavingBadge({ legs, drivingRoute, style }) {
  const { t } = useLocale();
  const savingKg = estimateSaving(legs, drivingRoute);
  if (savingKg === null) {
    return null;
  }
  return (
    <Badge
      tone="success"
      icon="leaf"
      label={t('journey.saving', { mass: formatKilograms(savingKg, t) })}
      spokenLabel={t('journey.spokenSaving', { mass: formatKilograms(savingKg, t, 'spoken') })}
      style={style}
    />
  );
}
