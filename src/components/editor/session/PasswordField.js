import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_PASSWORD_LENGTH } from '../../../config/editorLimits';
import { useLocale } from '../../../hooks/useLocale';
import { sizes } from '../../../styles/metrics';
import Icon from '../../Icon';
import Touchable from '../../Touchable';
import TextField from '../inputs/TextField';

/** `name` is `password`, `currentPassword` or `newPassword`. Only the last has a minimum length. */
export default function PasswordField({ name, ...inputProps }) {
  const { t } = useLocale();
  const [isVisible, setIsVisible] = useState(false);
  const isNew = name === 'newPassword';
  const label = t(`editor.session.${name}`);
  return (
    <TextField
      name={name}
      label={label}
      hint={isNew && t('editor.session.passwordHint')}
      validate={(text) =>
        !isNew || [...text].length >= MIN_PASSWORD_LENGTH || t('editor.errors.password_too_short')
      }
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <Touchable
          aria-label={t(isVisible ? 'editor.session.hide' : 'editor.session.show', { label })}
          onPress={() => setIsVisible(!isVisible)}
          style={styles.toggle}
        >
          <Icon name={isVisible ? 'eye-off-outline' : 'eye-outline'} color="onSurfaceVariant" />
        </Touchable>
      }
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  toggle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginRight: -8,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
