import Unlink from 'lucide-react-native/icons/unlink';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../components/ActionSheet';
import { PersonAvatar } from '../../components/record/PersonAvatar';
import { describeName } from '../../domain/record/alternatives';
import { listLinkablePeople } from '../../domain/record/contractLinks';
import { listCoInsuredPersons } from '../../domain/record/coverage';
import { useContractLinkMutations } from '../../hooks/record/useContractLinks';
import { usePeople } from '../../hooks/record/useRecord';
import { useFormatters } from '../../hooks/useFormatters';
import { useSession } from '../../hooks/useSession';
import { joinLabels } from '../../utils/joinLabels';

/** Links one co-insured person to somebody in the record, adds them, or removes their link. */
export function ContractLinkSheet({ link: { coInsured, status, person }, ...props }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { account } = useSession();
  const people = usePeople();
  const { linking, unlinking } = useContractLinkMutations();
  const name = coInsured.givenName;

  if (status === 'linked') {
    const removal = {
      icon: Unlink,
      tone: 'neutral',
      title: t('contract.link.remove'),
      subtitle: t('contract.link.removeHint', { name: describeName(person, t) }),
      onPress: () => unlinking.mutate(coInsured),
    };
    return <ActionSheet title={name} actions={[removal]} {...props} />;
  }

  const hasBirthDate = ({ value }) => value.birthDate === coInsured.birthDate;
  const buildLinkAction = (candidate) => ({
    leading: <PersonAvatar person={candidate} size={40} />,
    title: describeName(candidate, t),
    subtitle: joinLabels(
      formatDate(candidate.value.birthDate),
      !hasBirthDate(candidate) && t('contract.link.otherBirthDate'),
    ),
    onPress: () => linking.mutate([{ coInsured, personId: candidate.id }]),
  });
  const candidates = listLinkablePeople(people, listCoInsuredPersons(account));
  const actions = [
    ...candidates.filter(hasBirthDate).map(buildLinkAction),
    {
      icon: UserPlus,
      title: t('contract.link.add'),
      onPress: () => linking.mutate([{ coInsured }]),
    },
    ...candidates.filter((candidate) => !hasBirthDate(candidate)).map(buildLinkAction),
  ];
  return <ActionSheet title={t('contract.link.question', { name })} actions={actions} {...props} />;
}
