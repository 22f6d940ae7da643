import { joinDetails } from '../../../utils/formatters';
import Badge from '../../Badge';

/** Returns a ListRow's `subtitle` and trailing badge. Large text needs the width, so `label` joins the subtitle. */
export function createBadgeProps(subtitle, label, isTextLarge) {
  return label && !isTextLarge
    ? { subtitle, trailing: <Badge label={label} /> }
    : { subtitle: joinDetails(subtitle, label) };
}
