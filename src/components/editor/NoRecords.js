import { EDITOR_TYPES } from '../../config/editorTypes';
import { useLocale } from '../../hooks/useLocale';
import Banner from '../Banner';

/** Stands in a picker for the records of a type that has none. */
export default function NoRecords({ contentType }) {
  const { t } = useLocale();
  return (
    <Banner
      icon={EDITOR_TYPES[contentType].icon}
      title={t('editor.form.nothingToChoose')}
      message={t('editor.form.addFirst', { type: t(`editor.types.${contentType}.title`) })}
    />
  );
}
