import { FormProvider } from 'react-hook-form';
import { useDispatch } from 'react-redux';

import Banner from '../../components/Banner';
import Button from '../../components/Button';
import EditorScreen from '../../components/editor/EditorScreen';
import FormError from '../../components/editor/FormError';
import PasswordField from '../../components/editor/session/PasswordField';
import ScrollBody from '../../components/ScrollBody';
import { useRequestForm } from '../../hooks/editor/useRequestForm';
import { useLocale } from '../../hooks/useLocale';
import { useToast } from '../../hooks/useToast';
import { changePassword } from '../../services/editor/sessionApi';
import { layout } from '../../styles/layout';

export default function PasswordChangeScreen({ navigation }) {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const showToast = useToast();

  async function sendPasswords(passwords) {
    await dispatch(changePassword(passwords));
    showToast({ message: t('editor.account.passwordChanged') });
    navigation.goBack();
  }

  const { form, submit, isSubmitting } = useRequestForm(
    { currentPassword: '', newPassword: '' },
    sendPasswords,
  );
  return (
    <FormProvider {...form}>
      <EditorScreen
        title={t('editor.account.changePassword')}
        footer={
          <Button
            label={t('editor.account.savePassword')}
            isBusy={isSubmitting}
            onPress={submit}
            style={layout.fill}
          />
        }
      >
        <ScrollBody>
          <Banner icon="shield-checkmark-outline" message={t('editor.account.changePasswordHint')} />
          <PasswordField
            name="currentPassword"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('newPassword')}
          />
          <PasswordField name="newPassword" returnKeyType="go" onSubmitEditing={submit} />
          <FormError />
        </ScrollBody>
      </EditorScreen>
    </FormProvider>
  );
}
