import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CHECKUP_APPEARANCES, CheckupChip } from './CheckupChip';
import { TONES } from '../../constants/tones';
import { describeCheckup, findCurrentCheckup } from '../../domain/record/checkups';
import { useCheckupActions, useCheckups } from '../../hooks/record/useCheckups';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { Button } from '../Button';
import { Card } from '../Card';
import { Center, Row } from '../layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** One control that opens the list, where each status is written out. */
function CheckupStrip({ checkups, currentCheckup }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCompact = useIsCompactLayout();
  const [{ personId }] = checkups;
  return (
    <Touchable
      label={t('checkups.showAll')}
      onPress={() => navigation.navigate('Checkups', { personId })}
    >
      <Row flexWrap="wrap" gap={isCompact ? 4 : 2} paddingTop="$md" paddingBottom="$xs">
        {checkups.map((checkup) => {
          const { name, status } = checkup;
          const { color, backgroundColor } = TONES[CHECKUP_APPEARANCES[status].tone];
          return (
            <Center
              key={name}
              flexGrow={isCompact ? 0 : 1}
              minWidth={isCompact ? 37 : 0}
              minHeight={28}
              paddingHorizontal={2}
              borderRadius={8}
              borderWidth={1}
              borderColor={checkup === currentCheckup ? color : backgroundColor}
              backgroundColor={backgroundColor}
            >
              <Text
                variant="captionStrong"
                fontSize={11}
                color={color}
                textDecorationLine={status === 'dismissed' ? 'line-through' : 'none'}
              >
                {name}
              </Text>
            </Center>
          );
        })}
      </Row>
    </Touchable>
  );
}

function CheckupLinks({ checkup }) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const { openAppointment, openEditor } = useCheckupActions();
  const { appointment, status } = checkup;
  const appointmentLabel = appointment
    ? t('checkups.appointmentOn', {
        date: formatShortDate(appointment.date),
        time: appointment.time,
      })
    : t('checkups.addAppointment');
  return (
    <Row flexWrap="wrap" columnGap="$screen" marginBottom={-10}>
      <Button
        variant="link"
        label={appointmentLabel}
        style={{ flexShrink: 1 }}
        onPress={() => openAppointment(checkup)}
      />
      {status !== 'upcoming' && (
        <Button variant="link" label={t('checkups.markDone')} onPress={() => openEditor(checkup)} />
      )}
    </Row>
  );
}

/** The current check-up of `person` above all of them, or nothing for someone without check-ups. */
export function CheckupCard({ person }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const checkups = useCheckups(person);
  if (checkups.length === 0) return null;

  const checkup = findCurrentCheckup(checkups);
  return (
    <Card>
      <Row flexWrap="wrap" justifyContent="space-between" columnGap="$sm">
        <Text role="heading" variant="heading">
          {checkup ? t('checkups.name', { name: checkup.name }) : t('checkups.title')}
        </Text>
        {checkup && <CheckupChip status={checkup.status} />}
      </Row>
      <Text variant="caption">
        {checkup ? describeCheckup(checkup, { t, formatters }) : t('checkups.noneLeft')}
      </Text>
      <CheckupStrip checkups={checkups} currentCheckup={checkup} />
      {checkup && <CheckupLinks checkup={checkup} />}
    </Card>
  );
}
