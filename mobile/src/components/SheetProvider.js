import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { CardList } from './Card';
import { CheckMark } from './CheckMark';
import { ListRow } from './ListRow';
import { SheetHost } from './SheetHost';
import { Text } from './Text';
import { IsContentHiddenContext } from '../hooks/useAnnouncement';
import { ConfirmationContext } from '../hooks/useConfirmation';

function ConfirmationSheet({ request, onResolve }) {
  const { t } = useTranslation();
  const [acknowledgedRequest, setAcknowledgedRequest] = useState(null);
  const isAcknowledged = acknowledgedRequest === request;
  return (
    <BottomSheet isOpen title={request.title} onClose={() => onResolve(false)}>
      <Text color="$textMuted" marginBottom="$sm">
        {request.message}
      </Text>
      {request.requiresAcknowledgement && (
        <CardList>
          <ListRow
            role="checkbox"
            aria-checked={isAcknowledged}
            leading={<CheckMark isChecked={isAcknowledged} color="$danger" />}
            title={t('common.acknowledgeErasure')}
            trailing={null}
            onPress={() => setAcknowledgedRequest(isAcknowledged ? null : request)}
          />
        </CardList>
      )}
      <Button
        variant={request.variant ?? 'danger'}
        label={request.confirmLabel}
        isDisabled={request.requiresAcknowledgement && !isAcknowledged}
        onPress={() => onResolve(true)}
      />
      <Button
        variant="link"
        label={request.cancelLabel ?? t('common.cancel')}
        onPress={() => onResolve(false)}
      />
    </BottomSheet>
  );
}

/** Hosts the bottom sheets and confirmations of its children. */
export function SheetProvider({ isSuspended = false, children }) {
  const [request, setRequest] = useState(null);
  const resolveRef = useRef(null);
  const actions = useMemo(() => {
    function resolveRequest(isConfirmed) {
      setRequest(null);
      resolveRef.current?.(isConfirmed);
    }
    function requestConfirmation(options) {
      resolveRequest(false);
      setRequest({ ...options });
      return new Promise((resolve) => {
        resolveRef.current = resolve;
      });
    }
    return { requestConfirmation, resolveRequest, cancelConfirmation: () => resolveRequest(false) };
  }, []);

  return (
    <ConfirmationContext value={actions}>
      <SheetHost isSuspended={isSuspended}>
        <IsContentHiddenContext value={isSuspended}>{children}</IsContentHiddenContext>
        {request && <ConfirmationSheet request={request} onResolve={actions.resolveRequest} />}
      </SheetHost>
    </ConfirmationContext>
  );
}
