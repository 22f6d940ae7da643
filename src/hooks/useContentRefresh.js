import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { refreshContent } from '../store/contentSlice';

/** A refresh that the user asked for. It covers every type, because records refer to each other. */
export function useContentRefresh() {
  const dispatch = useDispatch();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refresh() {
    setIsRefreshing(true);
    await dispatch(refreshContent());
    setIsRefreshing(false);
  }

  return { isRefreshing, refresh };
}
