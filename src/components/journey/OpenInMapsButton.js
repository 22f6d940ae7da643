import { useLocale } from '../../hooks/useLocale';
import { layout } from '../../styles/layout';
import Button from '../Button';

/** The footer of a trip that leaves the tower. */
export default function OpenInMapsButton({ onPress }) {
  const { t } = useLocale();
  return <Button icon="map-outline" label={t('journey.openInMaps')} onPress={onPress} style={layout.fill} />;
}
