import { useFormState, useWatch } from 'react-hook-form';

import { useLocale } from '../../../hooks/useLocale';
import { layout } from '../../../styles/layout';
import Button from '../../Button';

function getLabelKey(wasPublished, isPublished) {
  if (!isPublished) {
    return 'editor.form.saveDraft';
  }
  return wasPublished ? 'editor.form.saveChanges' : 'editor.form.saveAndPublish';
}

/** Its label says whether visitors will see the result. */
export default function SaveRecordButton({ onPress }) {
  const { t } = useLocale();
  const { defaultValues, isSubmitting } = useFormState();
  const isPublished = useWatch({ name: 'published' });
  return (
    <Button
      label={t(getLabelKey(defaultValues.published, isPublished))}
      isBusy={isSubmitting}
      onPress={onPress}
      style={layout.fill}
    />
  );
}
