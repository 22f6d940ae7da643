import { useLocale } from '../../../hooks/useLocale';
import TextField from '../inputs/TextField';

const MAX_EMAIL_LENGTH = 254;

/** The `email` field. The server checks the address in full. */
export default function EmailField(inputProps) {
  const { t } = useLocale();
  return (
    <TextField
      name="email"
      label={t('editor.session.email')}
      validate={(text) => /^\S+@\S+\.\S+$/.test(text.trim()) || t('editor.session.invalidEmail')}
      lengthLimit={MAX_EMAIL_LENGTH}
      inputMode="email"
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...inputProps}
    />
  );
}
