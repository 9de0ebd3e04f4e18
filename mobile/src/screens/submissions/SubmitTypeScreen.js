import Globe from 'lucide-react-native/icons/globe';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Headline } from '../../components/Headline';
import { Column } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { AttachmentFailures } from '../../components/media/AttachmentFailures';
import { RadioRow } from '../../components/RadioRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollIntoView } from '../../components/ScrollArea';
import { ForeignInvoiceNotice } from '../../components/submissions/ForeignInvoiceNotice';
import { TYPE_ICONS } from '../../components/submissions/submissionLabels';
import { SwitchRow } from '../../components/Switch';
import { canBeForeign } from '../../domain/submissions/submissions';
import { usePagePicker, useSubmissionDraft } from '../../hooks/submissions/useSubmissionDraft';
import { useMutationWithErrorToast } from '../../hooks/useMutationWithErrorToast';
import { useServices } from '../../hooks/useServices';

const SELECTED_CARD_PROPS = {
  borderWidth: 2,
  borderColor: '$brand',
  paddingHorizontal: 13,
  paddingVertical: 0,
};

function TypeOption({ type, isSelected, onSelect }) {
  const { t } = useTranslation();
  return (
    <Card paddingVertical={1} {...(isSelected && SELECTED_CARD_PROPS)}>
      <RadioRow
        icon={TYPE_ICONS[type]}
        title={t(`submissions.types.${type}`)}
        subtitle={t(`submissions.typeHints.${type}`)}
        isSelected={isSelected}
        onPress={() => onSelect(type)}
      />
    </Card>
  );
}

export function SubmitTypeScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { submissionDraft } = useServices();
  const draft = useSubmissionDraft();
  const picker = usePagePicker();
  const typeChange = useMutationWithErrorToast(submissionDraft.setType);
  const foreignChange = useMutationWithErrorToast(submissionDraft.setForeign);

  async function openNextStep() {
    if (draft.pageCount > 0) navigation.navigate('SubmitReview');
    else if (route.params?.source !== 'pdf') navigation.navigate('SubmitCapture');
    else if (await picker.pickPdfs()) navigation.navigate('SubmitReview');
  }

  return (
    <Screen
      header={
        <ScreenHeader navigationType="close" title={t('submissions.new')} step={1} stepCount={3} />
      }
      footer={<Button label={t('common.continue')} isBusy={picker.isBusy} onPress={openNextStep} />}
    >
      <Headline title={t('submissions.type.title')} accent={t('submissions.type.titleAccent')} />
      <AttachmentFailures failures={picker.failures} />
      <Column role="radiogroup" aria-label={t('submissions.type.label')} gap="$sm">
        {Object.keys(TYPE_ICONS).map((type) => (
          <TypeOption
            key={type}
            type={type}
            isSelected={type === draft.type}
            onSelect={typeChange.mutate}
          />
        ))}
      </Column>
      {draft.type === 'contractDoc' && draft.pageCount === 0 && (
        <ScrollIntoView>
          <Card paddingVertical={1}>
            <ListRow
              icon={PenLine}
              tone="info"
              title={t('changeNotice.open')}
              subtitle={t('changeNotice.openHint')}
              onPress={() => navigation.navigate('ChangeNotice')}
            />
          </Card>
        </ScrollIntoView>
      )}
      {canBeForeign(draft.type) && (
        <Column gap="$sm">
          <Card paddingVertical={1}>
            <SwitchRow
              icon={Globe}
              tone="info"
              title={t('submissions.foreign.switch')}
              subtitle={t('submissions.foreign.switchHint')}
              isOn={draft.foreign}
              onChange={foreignChange.mutate}
            />
          </Card>
          {draft.foreign && (
            <ScrollIntoView>
              <ForeignInvoiceNotice />
            </ScrollIntoView>
          )}
        </Column>
      )}
    </Screen>
  );
}
