import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import Button from '../../components/Button';
import EmailTitle from '../../components/editor/accounts/EmailTitle';
import EditorScreen from '../../components/editor/EditorScreen';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import ScrollBody from '../../components/ScrollBody';
import { ROLE_ICONS } from '../../config/editorTypes';
import { useLocale } from '../../hooks/useLocale';
import { useToast } from '../../hooks/useToast';
import { useGetCurrentEditorQuery } from '../../services/editor/accountsApi';
import { signOut } from '../../services/editor/sessionApi';
import { selectEditorSession } from '../../store/editorSessionSlice';
import { layout } from '../../styles/layout';

export default function AccountScreen({ navigation }) {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const showToast = useToast();
  const session = useSelector(selectEditorSession);
  // An admin can change the role during a session.
  const { data: editor = session?.editor } = useGetCurrentEditorQuery();
  const [isSigningOut, setIsSigningOut] = useState(false);

  async function endSession() {
    setIsSigningOut(true);
    const isRevoked = await dispatch(signOut());
    showToast({ message: t(isRevoked ? 'editor.account.signedOut' : 'editor.account.signedOutOffline') });
    navigation.popToTop();
  }

  return (
    <EditorScreen
      title={t('editor.account.title')}
      footer={
        <Button
          variant="secondary"
          icon="log-out-outline"
          label={t('editor.account.signOut')}
          isBusy={isSigningOut}
          onPress={endSession}
          style={layout.fill}
        />
      }
    >
      <ScrollBody>
        {editor && (
          <ListGroup>
            <ListRow
              icon={ROLE_ICONS[editor.role]}
              title={<EmailTitle email={editor.email} />}
              subtitle={t(`editor.roles.${editor.role}.title`)}
            />
          </ListGroup>
        )}
        <ListGroup>
          <ListRow
            icon="key-outline"
            title={t('editor.account.changePassword')}
            onPress={() => navigation.navigate('EditorPasswordChange')}
          />
          {editor?.role === 'admin' && (
            <ListRow
              icon="people-outline"
              title={t('editor.team.title')}
              subtitle={t('editor.team.summary')}
              onPress={() => navigation.navigate('EditorTeam')}
            />
          )}
        </ListGroup>
      </ScrollBody>
    </EditorScreen>
  );
}
