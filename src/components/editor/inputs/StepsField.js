import { useState } from 'react';
import { useFormContext } from 'react-hook-form';

import { MAX_STEP_COUNT, MAX_TEXT_LENGTH } from '../../../config/editorLimits';
import { BLANK_STEP } from '../../../config/editorTypes';
import { useListField } from '../../../hooks/editor/useListField';
import { useLocale } from '../../../hooks/useLocale';
import Button from '../../Button';
import SectionLabel from '../../SectionLabel';
import FieldGroup from './FieldGroup';
import FileField from './FileField';
import ListItemCard from './ListItemCard';
import LocalizedField from './LocalizedField';
import StepsPreviewSheet from './StepsPreviewSheet';
import TextField from './TextField';
import WrappingColumns from './WrappingColumns';

export default function StepsField() {
  const { t } = useLocale();
  const { getValues } = useFormContext();
  const list = useListField('steps');
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  const isFull = list.fields.length >= MAX_STEP_COUNT;

  return (
    <>
      <SectionLabel>{t('editor.fields.steps')}</SectionLabel>
      {list.fields.map(({ id }, index) => (
        <StepCard key={id} list={list} index={index} />
      ))}
      <FieldGroup names={['steps']} hint={isFull && t('editor.steps.limit', { limit: MAX_STEP_COUNT })}>
        <WrappingColumns minWidth={150}>
          <Button
            variant="secondary"
            icon="add"
            label={t('editor.steps.add')}
            disabled={isFull}
            onPress={() => list.append(BLANK_STEP)}
          />
          <Button
            variant="secondary"
            icon="eye-outline"
            label={t('editor.steps.preview')}
            disabled={list.fields.length === 0}
            onPress={() => setIsPreviewOpen(true)}
          />
        </WrappingColumns>
      </FieldGroup>
      {isPreviewOpen && (
        <StepsPreviewSheet steps={getValues('steps')} onClose={() => setIsPreviewOpen(false)} />
      )}
    </>
  );
}

function StepCard({ list, index }) {
  const { t } = useLocale();
  const title = t('editor.steps.title', { number: index + 1 });
  const createLabels = (label) => ({ label, spokenLabel: `${title}, ${label}` });
  return (
    <ListItemCard list={list} index={index} title={title}>
      <LocalizedField name={`steps.${index}.text`} label={title} isLong />
      <TextField
        name={`steps.${index}.floorLabel`}
        {...createLabels(t('editor.steps.floorLabel'))}
        lengthLimit={MAX_TEXT_LENGTH.short}
        isOptional
      />
      <FileField name={`steps.${index}.imageUrl`} isCompact {...createLabels(t('editor.fields.photoUrl'))} />
    </ListItemCard>
  );
}
