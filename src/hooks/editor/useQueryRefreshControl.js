import { useState } from 'react';

import { useRefreshControl } from '../useRefreshControl';

/** Returns a pull-to-refresh control that refetches editorApi `queries`. */
export function useQueryRefreshControl(...queries) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refresh() {
    setIsRefreshing(true);
    await Promise.all(queries.map((query) => query.refetch()));
    setIsRefreshing(false);
  }

  return useRefreshControl({ isRefreshing, refresh });
}
