import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/ListRow';
import { WarningLine } from '../../../components/reminders/WarningLine';
import { Text } from '../../../components/Text';
import { hasPlannedTime } from '../../../domain/reminders/careLog';
import { useCareLabels } from '../../../hooks/reminders/useCareLog';
import { useUploadStatus } from '../../../hooks/reminders/useDoseSync';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinLabels } from '../../../utils/joinLabels';

const EDITOR_ROUTE_NAMES = { intake: 'IntakeEditor', temperature: 'TemperatureEditor' };

/** A dose or a temperature with the phone that recorded it. It opens its editor. */
export function CareEventRow({ event }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const labels = useCareLabels();
  const { formatTime } = useFormatters();
  const uploadStatus = useUploadStatus([event]);
  return (
    <ListRow
      leading={
        <Text variant="figure" minWidth={54}>
          {formatTime(event.timestamp)}
        </Text>
      }
      trailing={null}
      title={labels.describeEvent(event)}
      subtitle={
        <>
          {joinLabels(
            event.deviceName ?? t('careLog.unknownPhone'),
            hasPlannedTime(event) && t('careLog.plannedTime'),
          )}
          {event.exceededLimits.map(({ type }) => (
            <WarningLine key={type} text={t(`careLog.exceeded.titles.${type}`)} />
          ))}
          <WarningLine text={uploadStatus && t('reminders.upload.unsent')} />
        </>
      }
      onPress={() => navigation.navigate(EDITOR_ROUTE_NAMES[event.kind], { entryId: event.id })}
    />
  );
}
