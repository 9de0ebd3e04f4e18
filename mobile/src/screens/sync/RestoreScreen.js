import { useMutation } from '@tanstack/react-query';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { KeyGrid } from './KeyGrid';
import { SyncHeader } from './SyncHeader';
import { useOpenSyncOverview } from './useOpenSyncOverview';
import { useRestoredReminderPermission } from './useRestoredReminderPermission';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ErrorNotice } from '../../components/ErrorNotice';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { Headline } from '../../components/Headline';
import { HeroCard } from '../../components/HeroCard';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { SYNC_KEY_LENGTH, normalizeSyncKey, restoreFormSchema } from '../../domain/sync/syncKey';
import { useSyncState } from '../../hooks/sync/useSyncState';
import { showToast } from '../../hooks/toasts';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../hooks/useServices';

const PROGRESS_BY_PHASE = { downloading: 0.15, decrypting: 0.45, saving: 0.8 };
const RESET_LABEL_KEYS = {
  sync_key_mismatch: 'sync.lostKey.action',
  sync_blob_damaged: 'sync.lostKey.startFresh',
};

function useRestoreMutation() {
  const { t } = useTranslation();
  const { sync } = useServices();
  const requestPermission = useRestoredReminderPermission();

  return useMutation({
    mutationFn: ({ syncKey }) => sync.restore(syncKey),
    onMutate: () => Keyboard.dismiss(),
    // The sync screen shows a restore that is still pending.
    onSuccess(status) {
      if (status !== 'succeeded') return;
      showToast({ title: t('sync.restore.success') });
      requestPermission();
    },
  });
}

/** Shows the input's `text` grouped like the printed key, so that the user can compare them. */
function TypedKeyCard({ text }) {
  const characters = normalizeSyncKey(text).padEnd(SYNC_KEY_LENGTH, '•').slice(0, SYNC_KEY_LENGTH);
  return (
    <HeroCard aria-hidden>
      <KeyGrid syncKey={characters} />
    </HeroCard>
  );
}

function RestoreProgress() {
  const { t } = useTranslation();
  const { restorePhase: phase } = useSyncState();
  const label = t(`sync.restore.phases.${phase}`);
  useAnnouncement(label);
  return (
    <Card gap="$md">
      <Text variant="bodyStrong">{label}</Text>
      <ProgressBar label={label} progress={PROGRESS_BY_PHASE[phase]} />
    </Card>
  );
}

function RestoreError({ error, onReset }) {
  const { t } = useTranslation();
  const mismatchText = error.code === 'sync_key_mismatch' && {
    title: t('errors.sync_key_mismatch'),
    message: t('sync.restore.mismatchHint'),
  };
  const labelKey = RESET_LABEL_KEYS[error.code];
  const actions = labelKey && [{ label: t(labelKey), onPress: onReset }];
  return <ErrorNotice error={error} actions={actions} {...mismatchText} />;
}

export function RestoreScreen({ navigation }) {
  const { t } = useTranslation();
  const openOverview = useOpenSyncOverview();
  const restoreMutation = useRestoreMutation();
  const { isEnabled } = useSyncState();
  // A phone that syncs needs a key only after a key change. Read once, since a restore enables sync.
  const [context] = useState(isEnabled ? 'newKey' : undefined);
  const openLostKey = () => navigation.navigate('SyncLostKey');
  const form = useSchemaForm({
    schema: restoreFormSchema,
    defaultValues: { syncKey: '' },
    onSubmit: (values) => restoreMutation.mutate(values, { onSuccess: openOverview }),
  });

  return (
    <form.AppForm>
      <Screen
        header={<SyncHeader />}
        footer={
          <form.SubmitButton label={t('sync.restore.submit')} isBusy={restoreMutation.isPending} />
        }
      >
        <Headline
          title={t('sync.restore.title')}
          accent={t('sync.restore.titleAccent')}
          subtitle={t('sync.restore.subtitle', { context })}
        />
        <form.AppField name="syncKey">
          {(field) => (
            <field.TextField
              label={t('sync.restore.label')}
              hint={t('sync.restore.hint')}
              autoFocus
              autoCapitalize="characters"
              autoComplete="off"
              autoCorrect={false}
              spellCheck={false}
              editable={!restoreMutation.isPending}
              returnKeyType="go"
              onSubmitEditing={() => form.handleSubmit()}
            />
          )}
        </form.AppField>
        {restoreMutation.isPending && <RestoreProgress />}
        {restoreMutation.isError && (
          <RestoreError error={restoreMutation.error} onReset={openLostKey} />
        )}
        <form.Subscribe selector={(state) => state.values.syncKey}>
          {(text) => <TypedKeyCard text={text} />}
        </form.Subscribe>
        {restoreMutation.isIdle && (
          <>
            <Notice icon={Info} message={t('sync.restore.keepsEntries')} />
            <Button variant="link" label={t('sync.lostKey.action')} onPress={openLostKey} />
          </>
        )}
      </Screen>
    </form.AppForm>
  );
}
