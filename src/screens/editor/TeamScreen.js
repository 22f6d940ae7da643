import { useState } from 'react';

import Button from '../../components/Button';
import AccountSheet from '../../components/editor/accounts/AccountSheet';
import EmailTitle from '../../components/editor/accounts/EmailTitle';
import InvitationSheet from '../../components/editor/accounts/InvitationSheet';
import EditorScreen from '../../components/editor/EditorScreen';
import QueryList from '../../components/editor/QueryList';
import { useLocale } from '../../hooks/useLocale';
import { useListAccountsQuery } from '../../services/editor/accountsApi';
import { layout } from '../../styles/layout';
import { joinDetails } from '../../utils/formatters';

/** The editors' accounts, for an admin. */
export default function TeamScreen() {
  const { t } = useLocale();
  const query = useListAccountsQuery();
  const [selectedId, setSelectedId] = useState(null);
  const [isInviting, setIsInviting] = useState(false);
  const accounts = query.data ?? [];
  const selectedAccount = accounts.find(({ id }) => id === selectedId);

  const getRowProps = ({ id, email, role, invited }) => ({
    title: <EmailTitle email={email} />,
    subtitle: joinDetails(t(`editor.roles.${role}.title`), invited && t('editor.team.invited')),
    onPress: () => setSelectedId(id),
  });

  return (
    <EditorScreen
      title={t('editor.team.title')}
      footer={
        <Button
          icon="person-add-outline"
          label={t('editor.team.invite')}
          onPress={() => setIsInviting(true)}
          style={layout.fill}
        />
      }
    >
      <QueryList query={query} items={accounts} getRowProps={getRowProps} />
      {selectedAccount && <AccountSheet account={selectedAccount} onClose={() => setSelectedId(null)} />}
      {isInviting && <InvitationSheet onClose={() => setIsInviting(false)} />}
    </EditorScreen>
  );
}
