import Camera from 'lucide-react-native/icons/camera';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useTranslation } from 'react-i18next';

import { useSubmitFlow } from './useSubmitFlow';
import { Button } from '../Button';
import { HeroCard } from '../HeroCard';
import { Row } from '../layout';
import { Text } from '../Text';

export function SubmitCard() {
  const { t } = useTranslation();
  const { startSubmission, draftSheet } = useSubmitFlow();
  return (
    <HeroCard>
      <Text role="heading" variant="heading" fontSize={23} color="$onHero">
        {t('submissions.card.title')}
      </Text>
      <Text variant="caption" color="$onHeroMuted">
        {t('submissions.card.subtitle')}
      </Text>
      <Row flexWrap="wrap" gap="$sm" marginTop="$card">
        <Button
          variant="hero"
          icon={Camera}
          label={t('submissions.card.takePhoto')}
          onPress={() => startSubmission('camera')}
        />
        <Button
          variant="heroMuted"
          icon={Paperclip}
          label={t('submissions.card.attachPdf')}
          onPress={() => startSubmission('pdf')}
        />
      </Row>
      {draftSheet}
    </HeroCard>
  );
}
