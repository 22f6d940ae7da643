import { useCallback, useState } from 'react';

import { ConfirmContext } from '../hooks/useConfirm';
import { useLocale } from '../hooks/useLocale';
import AppText from './AppText';
import Button from './Button';
import Sheet from './Sheet';

export default function ConfirmProvider({ children }) {
  const { t } = useLocale();
  const [request, setRequest] = useState(null);
  const confirm = useCallback((options) => new Promise((resolve) => setRequest({ ...options, resolve })), []);

  function settleConfirmation(isConfirmed) {
    setRequest(null);
    request.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && (
        <Sheet title={request.title} onClose={() => settleConfirmation(false)}>
          <AppText color="onSurfaceVariant">{request.message}</AppText>
          <Button
            variant={request.isDestructive ? 'danger' : 'primary'}
            label={request.confirmLabel}
            onPress={() => settleConfirmation(true)}
          />
          <Button
            variant="secondary"
            label={request.cancelLabel ?? t('common.cancel')}
            onPress={() => settleConfirmation(false)}
          />
        </Sheet>
      )}
    </ConfirmContext>
  );
}
