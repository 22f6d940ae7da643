import { FormProvider } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useRequestForm } from '../../../hooks/editor/useRequestForm';
import { useLocale } from '../../../hooks/useLocale';
import { useServices } from '../../../hooks/useServices';
import { useInviteAccountMutation } from '../../../services/editor/accountsApi';
import AppText from '../../AppText';
import Banner from '../../Banner';
import Button from '../../Button';
import Card from '../../Card';
import EditorSheet from '../EditorSheet';
import FormError from '../FormError';
import EmailField from '../session/EmailField';
import RoleField from './RoleField';

export default function InvitationSheet({ onClose }) {
  const { t } = useLocale();
  const [inviteAccount, { data: invitation }] = useInviteAccountMutation();
  const { form, submit, isSubmitting } = useRequestForm({ email: '', role: 'editor' }, ({ email, role }) =>
    inviteAccount({ email: email.trim(), role }).unwrap(),
  );
  const footer = invitation ? (
    <Button label={t('common.done')} onPress={onClose} />
  ) : (
    <Button label={t('editor.team.sendInvitation')} isBusy={isSubmitting} onPress={submit} />
  );
  return (
    <FormProvider {...form}>
      <EditorSheet title={t('editor.team.invite')} onClose={onClose} footer={footer}>
        {invitation ? (
          <InvitationResult email={invitation.editor.email} code={invitation.code} />
        ) : (
          <>
            <EmailField autoComplete="off" />
            <RoleField />
            <FormError />
          </>
        )}
      </EditorSheet>
    </FormProvider>
  );
}

/** The server returns `code` only when it could not mail it. */
function InvitationResult({ email, code }) {
  const { t } = useLocale();
  const { links } = useServices();
  if (!code) {
    return (
      <Banner
        icon="mail-outline"
        tone="success"
        title={t('editor.team.mailed', { email })}
        message={t('editor.team.codeHint')}
      />
    );
  }
  return (
    <>
      <Card isHighlighted>
        <AppText variant="title" color="primary" maxFontSizeMultiplier={1.3} selectable style={styles.code}>
          {code}
        </AppText>
      </Card>
      <Banner
        icon="mail-unread-outline"
        title={t('editor.team.notMailed', { email })}
        message={t('editor.team.codeHint')}
      />
      <Button
        variant="secondary"
        icon="share-outline"
        label={t('editor.team.shareCode')}
        onPress={() => links.shareText(t('editor.team.sharedText', { email, code }))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  code: { textAlign: 'center', letterSpacing: 3 },
});
