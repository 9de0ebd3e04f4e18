import Camera from 'lucide-react-native/icons/camera';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useTranslation } from 'react-i18next';

import { useSubmitFlow } from './useSubmitFlow';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { Button } from '../Button';
import { HeroCard } from '../HeroCard';
import { Row } from '../layout';
import { Text } from '../Text';

export function SubmitCard() {
  const { t } = useTranslation();
  const { startSubmission, draftSheet } = useSubmitFlow();
  // Without icons, both buttons fit on one line.
  const isCompact = useIsCompactLayout();
  return (
    <HeroCard paddingVertical="$card">
      <Text role="heading" variant="heading" color="$onHero">
        {t('submissions.card.title')}
      </Text>
      <Row flexWrap="wrap" gap="$sm" marginTop="$sm">
        <Button
          variant="hero"
          icon={!isCompact && Camera}
          label={t('submissions.card.takePhoto')}
          onPress={() => startSubmission('camera')}
        />
        <Button
          variant="heroMuted"
          icon={!isCompact && Paperclip}
          label={t('submissions.card.attachPdf')}
          onPress={() => startSubmission('pdf')}
        />
      </Row>
      {draftSheet}
    </HeroCard>
  );
}
