import { useLocale } from '../../hooks/useLocale';
import Banner from '../Banner';

export default function StepFreeWarning() {
  const { t } = useLocale();
  return (
    <Banner
      icon="accessibility-outline"
      title={t('routes.noStepFree')}
      message={t('routes.noStepFreeHint')}
    />
  );
}
