import { MAX_SORT_ORDER } from '../../../config/editorLimits';
import { useLocale } from '../../../hooks/useLocale';
import NumberField from './NumberField';

export default function SortOrderField() {
  const { t } = useLocale();
  return <NumberField name="sortOrder" min={0} max={MAX_SORT_ORDER} hint={t('editor.hints.sortOrder')} />;
}
