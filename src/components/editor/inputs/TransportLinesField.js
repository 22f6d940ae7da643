import { MAX_TRANSPORT_LINE_COUNT } from '../../../config/editorLimits';
import { BLANK_TEXT } from '../../../config/editorTypes';
import { useListField } from '../../../hooks/editor/useListField';
import { useLocale } from '../../../hooks/useLocale';
import Button from '../../Button';
import SectionLabel from '../../SectionLabel';
import FieldGroup from './FieldGroup';
import ListItemCard from './ListItemCard';
import LocalizedField from './LocalizedField';

export default function TransportLinesField() {
  const { t } = useLocale();
  const list = useListField('lines');
  return (
    <>
      <SectionLabel>{t('editor.fields.lines')}</SectionLabel>
      {list.fields.map(({ id }, index) => {
        const title = t('editor.lines.title', { number: index + 1 });
        return (
          <ListItemCard key={id} list={list} index={index} title={title}>
            <LocalizedField name={`lines.${index}`} label={title} />
          </ListItemCard>
        );
      })}
      <FieldGroup names={['lines']} hint={t('editor.hints.lines')}>
        <Button
          variant="secondary"
          icon="add"
          label={t('editor.lines.add')}
          disabled={list.fields.length >= MAX_TRANSPORT_LINE_COUNT}
          onPress={() => list.append(BLANK_TEXT)}
        />
      </FieldGroup>
    </>
  );
}
