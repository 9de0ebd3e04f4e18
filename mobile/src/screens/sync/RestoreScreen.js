import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { KeyGrid } from './KeyGrid';
import { SyncHeader } from './SyncHeader';
import { useOpenSyncOverview } from './useOpenSyncOverview';
import { useRestoration } from './useRestoration';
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
import { SYNC_KEY_LENGTH, normalizeSyncKey, syncKeySchema } from '../../domain/sync/syncKey';
import { useAnnouncement } from '../../hooks/useAnnouncement';

/** Repeats the input's `text` in the groups of the user's copy, for comparing the two. */
function TypedKeyCard({ text }) {
  const characters = normalizeSyncKey(text).padEnd(SYNC_KEY_LENGTH, '•').slice(0, SYNC_KEY_LENGTH);
  return (
    <HeroCard aria-hidden>
      <KeyGrid syncKey={characters} />
    </HeroCard>
  );
}

const restoreSchema = z.object({ syncKey: syncKeySchema });
const PROGRESS_BY_PHASE = { downloading: 0.15, decrypting: 0.45, saving: 0.8 };
const RESET_LABEL_KEYS = {
  sync_key_mismatch: 'sync.lostKey.action',
  sync_blob_damaged: 'sync.lostKey.startFresh',
};

function RestoreProgress({ phase }) {
  const { t } = useTranslation();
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
  const { restoration, phase } = useRestoration();
  const openLostKey = () => navigation.navigate('SyncLostKey');
  const form = useSchemaForm({
    schema: restoreSchema,
    defaultValues: { syncKey: '' },
    onSubmit: (values) => restoration.mutate(values, { onSuccess: openOverview }),
  });

  return (
    <form.AppForm>
      <Screen
        header={<SyncHeader />}
        footer={
          <form.SubmitButton label={t('sync.restore.submit')} isBusy={restoration.isPending} />
        }
      >
        <Headline
          title={t('sync.restore.title')}
          accent={t('sync.restore.titleAccent')}
          subtitle={t('sync.restore.subtitle')}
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
              editable={!restoration.isPending}
              returnKeyType="go"
              onSubmitEditing={() => form.handleSubmit()}
            />
          )}
        </form.AppField>
        {restoration.isPending && <RestoreProgress phase={phase} />}
        {restoration.isError && <RestoreError error={restoration.error} onReset={openLostKey} />}
        <form.Subscribe selector={(state) => state.values.syncKey}>
          {(text) => <TypedKeyCard text={text} />}
        </form.Subscribe>
        {restoration.isIdle && (
          <>
            <Notice icon={Info} message={t('sync.restore.keepsEntries')} />
            <Button variant="link" label={t('sync.lostKey.action')} onPress={openLostKey} />
          </>
        )}
      </Screen>
    </form.AppForm>
  );
}
