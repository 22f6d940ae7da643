import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useDispatch } from 'react-redux';

import { useRequestForm } from '../../../hooks/editor/useRequestForm';
import { useLocale } from '../../../hooks/useLocale';
import { useServices } from '../../../hooks/useServices';
import { signIn } from '../../../services/editor/sessionApi';
import { layout } from '../../../styles/layout';
import Button from '../../Button';
import Screen from '../../Screen';
import ScrollBody from '../../ScrollBody';
import FormError from '../FormError';
import EmailField from './EmailField';
import LockCountdown from './LockCountdown';
import PasswordField from './PasswordField';

/** The sign-in form as a whole screen, between an `introduction` and any further actions (`children`). */
export default function SignInView({ title, introduction, email = '', children }) {
  const { t } = useLocale();
  const { clock } = useServices();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const [lockedUntil, setLockedUntil] = useState(null);

  async function sendCredentials(credentials) {
    setLockedUntil(null);
    try {
      await dispatch(signIn(credentials));
    } catch (error) {
      if (error.code !== 'account_locked' || !error.retryAfterSeconds) {
        throw error;
      }
      setLockedUntil(clock.getTime() + error.retryAfterSeconds * 1000);
    }
  }

  const { form, submit, isSubmitting } = useRequestForm({ email, password: '' }, sendCredentials);
  return (
    <FormProvider {...form}>
      <Screen
        title={title}
        footer={
          <Button
            label={t('editor.session.signIn')}
            isBusy={isSubmitting}
            onPress={submit}
            style={layout.fill}
          />
        }
      >
        <ScrollBody>
          {lockedUntil ? <LockCountdown key={lockedUntil} lockedUntil={lockedUntil} /> : introduction}
          <EmailField
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('password')}
          />
          <PasswordField name="password" returnKeyType="go" onSubmitEditing={submit} />
          <FormError />
          <Button
            variant="text"
            label={t('editor.session.forgotPassword')}
            onPress={() => navigation.navigate('EditorPasswordReset', { email: form.getValues('email') })}
          />
          {children}
        </ScrollBody>
      </Screen>
    </FormProvider>
  );
}
