import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../components/BottomSheet';
import { Button } from '../components/Button';
import { SheetHost } from '../components/SheetHost';
import { Text } from '../components/Text';
import { IsContentHiddenContext } from '../hooks/useAnnouncement';
import { ConfirmationContext } from '../hooks/useConfirmation';

/** Hosts the bottom sheets and confirmations of its children. */
export function SheetProvider({ isSuspended = false, children }) {
  const { t } = useTranslation();
  const [request, setRequest] = useState(null);
  const requestConfirmation = useCallback(
    (options) => new Promise((resolve) => setRequest({ ...options, resolve })),
    [],
  );

  function resolveRequest(isConfirmed) {
    setRequest(null);
    request.resolve(isConfirmed);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      <SheetHost isSuspended={isSuspended}>
        <IsContentHiddenContext value={isSuspended}>{children}</IsContentHiddenContext>
        {request && (
          <BottomSheet isOpen title={request.title} onClose={() => resolveRequest(false)}>
            <Text color="$textMuted" marginBottom="$sm">
              {request.message}
            </Text>
            <Button
              variant={request.variant ?? 'danger'}
              label={request.confirmLabel}
              onPress={() => resolveRequest(true)}
            />
            <Button
              variant="link"
              label={request.cancelLabel ?? t('common.cancel')}
              onPress={() => resolveRequest(false)}
            />
          </BottomSheet>
        )}
      </SheetHost>
    </ConfirmationContext>
  );
}
