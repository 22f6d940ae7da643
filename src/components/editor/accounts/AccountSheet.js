import { useState } from 'react';
import { FormProvider } from 'react-hook-form';

import { useRequestForm } from '../../../hooks/editor/useRequestForm';
import { useLocale } from '../../../hooks/useLocale';
import { useToast } from '../../../hooks/useToast';
import { useChangeAccountRoleMutation, useRemoveAccountMutation } from '../../../services/editor/accountsApi';
import AppText from '../../AppText';
import Button from '../../Button';
import EditorSheet from '../EditorSheet';
import FormError from '../FormError';
import RoleField from './RoleField';

/** Changes the role of `account` or removes it. It asks in place, because iOS shows one sheet at a time. */
export default function AccountSheet({ account, onClose }) {
  const { t } = useLocale();
  const showToast = useToast();
  const [changeRole] = useChangeAccountRoleMutation();
  const [removeAccount] = useRemoveAccountMutation();
  const [isRemoving, setIsRemoving] = useState(false);
  const { id, email } = account;

  async function sendChange({ role }) {
    await (isRemoving ? removeAccount(id) : changeRole({ id, role })).unwrap();
    showToast({ message: t(isRemoving ? 'editor.team.removed' : 'editor.team.roleSaved', { email }) });
    onClose();
  }

  const { form, submit, isSubmitting } = useRequestForm({ role: account.role }, sendChange);

  function toggleRemoval() {
    form.clearErrors();
    setIsRemoving(!isRemoving);
  }

  return (
    <FormProvider {...form}>
      <EditorSheet title={t(isRemoving ? 'editor.team.removeTitle' : 'editor.team.role')} onClose={onClose}>
        <AppText color="onSurfaceVariant">
          {isRemoving ? t('editor.team.removeMessage', { email }) : email}
        </AppText>
        {!isRemoving && <RoleField />}
        <FormError />
        <Button
          variant={isRemoving ? 'danger' : 'primary'}
          label={t(isRemoving ? 'editor.team.confirmRemove' : 'editor.team.saveRole')}
          isBusy={isSubmitting}
          onPress={submit}
        />
        <Button
          variant={isRemoving ? 'secondary' : 'danger'}
          label={t(isRemoving ? 'common.cancel' : 'editor.team.remove')}
          onPress={toggleRemoval}
        />
      </EditorSheet>
    </FormProvider>
  );
}
