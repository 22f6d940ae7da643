import { MAX_TEXT_LENGTH } from '../../../config/editorLimits';
import { useLocale } from '../../../hooks/useLocale';
import SectionLabel from '../../SectionLabel';
import TextField from './TextField';

/** An `{en, zh}` field under its heading. With `label`, the caller shows the heading itself. */
export default function LocalizedField({ name, label, isLong = false }) {
  const { t } = useLocale();
  const fieldLabel = label ?? t(`editor.fields.${name}`);
  return (
    <>
      {!label && <SectionLabel>{fieldLabel}</SectionLabel>}
      {['en', 'zh'].map((language) => (
        <TextField
          key={language}
          name={`${name}.${language}`}
          label={t(`editor.languages.${language}`)}
          spokenLabel={`${fieldLabel}, ${t(`editor.languages.${language}`)}`}
          isOptional={language === 'zh'}
          multiline={isLong}
          lengthLimit={isLong ? MAX_TEXT_LENGTH.long : MAX_TEXT_LENGTH.standard}
        />
      ))}
    </>
  );
}
