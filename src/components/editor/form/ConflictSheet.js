import { useLocale } from '../../../hooks/useLocale';
import AppText from '../../AppText';
import Button from '../../Button';
import EditorSheet from '../EditorSheet';

/** Offers the two ways out of a `conflict` from useRecordSave. */
export default function ConflictSheet({ conflict }) {
  const { t } = useLocale();
  return (
    <EditorSheet title={t('editor.conflict.title')} onClose={conflict.dismiss}>
      <AppText color="onSurfaceVariant">{t('editor.conflict.message')}</AppText>
      <Button label={t('editor.conflict.keepMine')} onPress={conflict.keepMine} />
      <Button variant="secondary" label={t('editor.conflict.takeTheirs')} onPress={conflict.takeTheirs} />
    </EditorSheet>
  );
}
