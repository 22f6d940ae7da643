import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLocale } from '../../hooks/useLocale';
import { describeImportError } from '../../utils/editor/errorMessages';
import AppText from '../AppText';
import Banner from '../Banner';

/** The row and the cause of each error in an import preview. */
export default function ImportErrors({ errors }) {
  const { t } = useLocale();
  const messages = errors.map((error) => describeImportError(error, t));
  useAnnouncement(messages[0]);
  return (
    <Banner icon="alert-circle-outline" tone="error" title={t('editor.imports.failed')}>
      {messages.map((message, index) => (
        <AppText key={index}>{message}</AppText>
      ))}
    </Banner>
  );
}
