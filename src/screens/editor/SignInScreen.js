import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import Button from '../../components/Button';
import SignInView from '../../components/editor/session/SignInView';
import RowCard from '../../components/RowCard';
import Screen from '../../components/Screen';
import { useLocale } from '../../hooks/useLocale';
import { restoreSession } from '../../services/editor/sessionApi';
import { selectEditorSession } from '../../store/editorSessionSlice';

/** Gives way to the console as soon as there is a session: a stored one, or a new one. */
export default function SignInScreen({ navigation }) {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const hasSession = Boolean(useSelector(selectEditorSession));
  const [isFormShown, setIsFormShown] = useState(false);

  useEffect(() => {
    dispatch(restoreSession()).then((isRestored) => setIsFormShown(!isRestored));
  }, [dispatch]);

  useEffect(() => {
    if (hasSession && isFocused) {
      navigation.replace('EditorConsole');
    }
  }, [hasSession, isFocused, navigation]);

  const title = t('editor.session.title');
  if (!isFormShown) {
    return <Screen title={title} />;
  }
  return (
    <SignInView
      title={title}
      introduction={
        <RowCard
          isHighlighted
          hasChevron={false}
          icon="key-outline"
          title={t('editor.session.welcome')}
          subtitle={t('editor.session.welcomeHint')}
        />
      }
    >
      <Button
        variant="text"
        label={t('editor.session.haveInvitation')}
        onPress={() => navigation.navigate('EditorPasswordReset', { isInvitation: true })}
      />
    </SignInView>
  );
}
