import { BottomSheet } from '../../../components/BottomSheet';
import { CardList } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { describeDosage, formatDay } from '../../../domain/record/describeDosage';
import { useTextContext } from '../../../hooks/record/useRecordViews';
import { getLatestDate } from '../../../utils/calendar';

/** Asks a `question` of `prepareScheduleSave`, and calls `onChoose` with the answer's saves. */
export function SaveQuestionSheet({ question, onChoose, onClose }) {
  const context = useTextContext();
  const { t, today } = context;
  const { topic, schedules, options, startDate } = question;
  const day = formatDay(getLatestDate([startDate, today]), context);

  function chooseOption({ saves }) {
    onClose();
    onChoose(saves);
  }

  return (
    <BottomSheet isOpen title={t(`medicines.questions.${topic}`, { day })} onClose={onClose}>
      <Text color="$textMuted">{t('medicines.questions.soFar')}</Text>
      {schedules.map(({ id, value }) => (
        <Text key={id} variant="bodyStrong">
          {describeDosage(value.dosage, context)}
        </Text>
      ))}
      <CardList>
        {options.map((option) => (
          <ListRow
            key={option.name}
            title={t(`medicines.questions.${option.name}.title`)}
            subtitle={t(`medicines.questions.${option.name}.subtitle`, { day })}
            onPress={() => chooseOption(option)}
          />
        ))}
      </CardList>
    </BottomSheet>
  );
}
