import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Cloud from 'lucide-react-native/icons/cloud';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Video from 'lucide-react-native/icons/video';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '../../components/Button';
import { CardList } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { RadioRow } from '../../components/RadioRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { TranslatedHeadline } from '../../components/TranslatedHeadline';
import { useServices } from '../../hooks/useServices';

const DELETED_ICONS = { access: KeyRound, mailbox: Mail, cloudCopy: Cloud, visits: Video };
const RETAINED_ICONS = { contract: ShieldCheck, documents: FileText };
const RECORD_OPTIONS = ['keep', 'erase'];

function UnsentSubmissionsNotice() {
  const { t } = useTranslation();
  const { submissions } = useStore(useServices().uploadQueue.store);
  const unsentCount = submissions.filter(({ status }) => status !== 'sent').length;
  if (unsentCount === 0) return null;
  const message = t('profile.deleteData.unsent', { count: unsentCount });
  return <Notice tone="warning" icon={CircleAlert} message={message} />;
}

function DataSection({ textKey, icons, tone }) {
  const { t } = useTranslation();
  return (
    <Section variant="overline" title={t(`${textKey}.title`)}>
      <CardList>
        {Object.entries(icons).map(([name, icon]) => (
          <ListRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`${textKey}.${name}.title`)}
            subtitle={t(`${textKey}.${name}.message`)}
          />
        ))}
      </CardList>
    </Section>
  );
}

export function DeleteAccountScreen({ navigation }) {
  const { t } = useTranslation();
  const [recordOption, setRecordOption] = useState('keep');
  const openConfirmation = () => navigation.navigate('ConfirmAccountDeletion', { recordOption });

  return (
    <Screen
      header={<ScreenHeader />}
      footer={<Button label={t('common.continue')} onPress={openConfirmation} />}
    >
      <TranslatedHeadline textKey="profile.deleteAccount" />
      <CardList>
        <ListRow
          icon={Download}
          title={t('profile.deleteAccount.exportFirst')}
          subtitle={t('profile.export.hint')}
          onPress={() => navigation.navigate('DataExport')}
        />
      </CardList>
      <UnsentSubmissionsNotice />
      <DataSection textKey="profile.deleteAccount.deleted" icons={DELETED_ICONS} tone="danger" />
      <DataSection textKey="profile.deleteAccount.retained" icons={RETAINED_ICONS} tone="neutral" />
      <Section variant="overline" title={t('profile.deleteAccount.record.title')}>
        <CardList role="radiogroup" aria-label={t('profile.deleteAccount.record.title')}>
          {RECORD_OPTIONS.map((name) => (
            <RadioRow
              key={name}
              title={t(`profile.deleteAccount.record.${name}.title`)}
              subtitle={t(`profile.deleteAccount.record.${name}.message`)}
              isSelected={recordOption === name}
              onPress={() => setRecordOption(name)}
            />
          ))}
        </CardList>
      </Section>
    </Screen>
  );
}
