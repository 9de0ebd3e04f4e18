import { useNavigation } from '@react-navigation/native';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useTranslation } from 'react-i18next';

import { CardList } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { CheckupChip } from '../../../components/record/CheckupChip';
import { describeCheckup, findCurrentCheckup } from '../../../domain/record/checkups';
import { useCheckups } from '../../../hooks/record/useCheckups';
import { useFormatters } from '../../../hooks/useFormatters';

/** Leads to the check-ups of `person`, if there are any. */
export function CurrentCheckupRow({ person }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatters = useFormatters();
  const checkups = useCheckups(person);
  if (checkups.length === 0) return null;

  const checkup = findCurrentCheckup(checkups);
  return (
    <CardList>
      <ListRow
        icon={Stethoscope}
        tone="info"
        title={checkup ? t('checkups.name', { name: checkup.name }) : t('checkups.title')}
        subtitle={checkup ? describeCheckup(checkup, { t, formatters }) : t('checkups.noneLeft')}
        badge={checkup && checkup.status !== 'upcoming' && <CheckupChip status={checkup.status} />}
        isBadgeBelow
        onPress={() => navigation.navigate('Checkups', { personId: person.id })}
      />
    </CardList>
  );
}
