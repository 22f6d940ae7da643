import { useSelector } from 'react-redux';

import { selectIsSessionExpired } from '../../store/editorSessionSlice';
import Sheet from '../Sheet';

/** A Sheet that gives way to the sign-in form while the session is expired. Its owner keeps its state. */
export default function EditorSheet(sheetProps) {
  const isExpired = useSelector(selectIsSessionExpired);
  return isExpired ? null : <Sheet {...sheetProps} />;
}
