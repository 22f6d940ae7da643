import { useSelector } from 'react-redux';

import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useLocale } from '../../../hooks/useLocale';
import { selectEditorSession } from '../../../store/editorSessionSlice';
import Banner from '../../Banner';
import SignInView from './SignInView';

export default function SessionRenewal() {
  const { t } = useLocale();
  const { editor } = useSelector(selectEditorSession);
  const title = t('editor.session.expired');
  useAnnouncement(title);
  return (
    <SignInView
      title={t('editor.session.signInAgain')}
      email={editor.email}
      introduction={<Banner icon="time-outline" title={title} message={t('editor.session.expiredHint')} />}
    />
  );
}
