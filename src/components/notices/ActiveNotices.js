import { shallowEqual, useSelector } from 'react-redux';

import { selectContentItems } from '../../store/contentSlice';
import { selectNow } from '../../store/deviceSlice';
import { listActiveNotices } from '../../utils/notices';
import NoticeBanner from './NoticeBanner';

const selectActiveNotices = (state) =>
  listActiveNotices(selectContentItems(state, 'notices'), selectNow(state));

/** A banner for each notice that applies now and passes `filter`. */
export default function ActiveNotices({ filter = () => true }) {
  const notices = useSelector(selectActiveNotices, shallowEqual);
  return notices.filter(filter).map((notice) => <NoticeBanner key={notice.id} notice={notice} />);
}
