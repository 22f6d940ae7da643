import { shallowEqual, useSelector } from 'react-redux';

import { selectContentItems } from '../../store/contentSlice';
import { selectNow } from '../../store/deviceSlice';
import { listActiveNotices } from '../../utils/notices';
import NoticeBanner from './NoticeBanner';

const selectActiveNotices = (state) =>
  listActiveNotices(selectContentItems(state, 'notices'), selectNow(state));

export default function ActiveNotices() {
  const notices = useSelector(selectActiveNotices, shallowEqual);
  return notices.map((notice) => <NoticeBanner key={notice.id} notice={notice} />);
}
