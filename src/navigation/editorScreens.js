import AccountScreen from '../screens/editor/AccountScreen';
import AttentionScreen from '../screens/editor/AttentionScreen';
import ConsoleScreen from '../screens/editor/ConsoleScreen';
import HistoryScreen from '../screens/editor/HistoryScreen';
import HolidayImportScreen from '../screens/editor/HolidayImportScreen';
import PasswordChangeScreen from '../screens/editor/PasswordChangeScreen';
import PasswordResetScreen from '../screens/editor/PasswordResetScreen';
import RecordListScreen from '../screens/editor/RecordListScreen';
import RecordScreen from '../screens/editor/RecordScreen';
import SignInScreen from '../screens/editor/SignInScreen';
import TeamScreen from '../screens/editor/TeamScreen';

export const editorScreens = {
  EditorAccount: AccountScreen,
  EditorAttention: AttentionScreen,
  EditorConsole: ConsoleScreen,
  EditorHistory: HistoryScreen,
  EditorHolidayImport: HolidayImportScreen,
  EditorPasswordChange: PasswordChangeScreen,
  EditorPasswordReset: PasswordResetScreen,
  EditorRecord: RecordScreen,
  EditorRecordList: RecordListScreen,
  EditorSignIn: SignInScreen,
  EditorTeam: TeamScreen,
};
