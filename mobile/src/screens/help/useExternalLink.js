import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { ScrollIntoView } from '../../components/ScrollArea';
import { useAnnouncement } from '../../hooks/useAnnouncement';

/**
 * `openLink(url, text)` opens `url`. On a phone that has no app for it, it copies `text` instead,
 * and `copyNotice` says so. Help also opens before the unlock, where there are no toasts.
 */
export function useExternalLink() {
  const { t } = useTranslation();
  const [copiedText, setCopiedText] = useState(null);
  const message = copiedText && t('help.support.copied', { contact: copiedText });
  useAnnouncement(message);

  async function openLink(url, text) {
    try {
      await openURL(url);
    } catch {
      await setStringAsync(text);
      setCopiedText(text);
    }
  }

  const copyNotice = message && (
    <ScrollIntoView trigger={message}>
      <Notice tone="info" icon={Copy} message={message} />
    </ScrollIntoView>
  );
  return { openLink, copyNotice };
}
