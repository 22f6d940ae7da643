import { useState } from 'react';

import { useLocale } from '../../../hooks/useLocale';
import StepViewer from '../../routes/StepViewer';
import EditorSheet from '../EditorSheet';

/** Shows unsaved `steps` as a visitor sees them. */
export default function StepsPreviewSheet({ steps, onClose }) {
  const { t } = useLocale();
  const [activeIndex, setActiveIndex] = useState(0);
  return (
    <EditorSheet title={t('editor.steps.previewTitle')} onClose={onClose}>
      <StepViewer steps={steps} activeIndex={activeIndex} onSelect={setActiveIndex} />
    </EditorSheet>
  );
}
