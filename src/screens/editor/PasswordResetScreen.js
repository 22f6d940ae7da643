import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useDispatch } from 'react-redux';

import Banner from '../../components/Banner';
import Button from '../../components/Button';
import FormError from '../../components/editor/FormError';
import TextField from '../../components/editor/inputs/TextField';
import EmailField from '../../components/editor/session/EmailField';
import PasswordField from '../../components/editor/session/PasswordField';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import { useRequestForm } from '../../hooks/editor/useRequestForm';
import { useLocale } from '../../hooks/useLocale';
import { confirmPasswordReset, requestPasswordReset } from '../../services/editor/sessionApi';
import { layout } from '../../styles/layout';

/** Sets a password with a mailed code. The stage is `request`, then `confirm`; or `invitation` alone. */
export default function PasswordResetScreen({ navigation, route }) {
  const { email = '', isInvitation } = route.params;
  const { t } = useLocale();
  const dispatch = useDispatch();
  const [stage, setStage] = useState(isInvitation ? 'invitation' : 'request');

  async function sendValues(values) {
    if (stage === 'request') {
      await dispatch(requestPasswordReset(values));
      setStage('confirm');
    } else {
      await dispatch(confirmPasswordReset(values));
      navigation.goBack();
    }
  }

  const { form, submit, isSubmitting } = useRequestForm({ email, code: '', newPassword: '' }, sendValues);
  return (
    <FormProvider {...form}>
      <Screen
        title={t(`editor.reset.${stage}.title`)}
        footer={
          <Button
            label={t(`editor.reset.${stage}.submit`)}
            isBusy={isSubmitting}
            onPress={submit}
            style={layout.fill}
          />
        }
      >
        <ScrollBody>
          <Banner icon="mail-outline" message={t(`editor.reset.${stage}.hint`)} />
          <EmailField />
          {stage !== 'request' && (
            <>
              <TextField
                name="code"
                label={t('editor.reset.code')}
                autoComplete="one-time-code"
                autoCapitalize="characters"
                autoCorrect={false}
              />
              <PasswordField name="newPassword" returnKeyType="go" onSubmitEditing={submit} />
            </>
          )}
          <FormError />
          {stage === 'request' && (
            <Button variant="text" label={t('editor.reset.haveCode')} onPress={() => setStage('confirm')} />
          )}
        </ScrollBody>
      </Screen>
    </FormProvider>
  );
}
