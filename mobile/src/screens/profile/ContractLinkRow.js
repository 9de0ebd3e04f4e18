import Link from 'lucide-react-native/icons/link';
import Unlink from 'lucide-react-native/icons/unlink';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../components/ActionSheet';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { PersonAvatar } from '../../components/record/PersonAvatar';
import { describeName } from '../../domain/record/alternatives';
import { listLinkablePeople } from '../../domain/record/contractLinks';
import { listCoInsuredPersons } from '../../domain/record/coverage';
import { useContractLinkMutations } from '../../hooks/record/useContractLinks';
import { usePeople } from '../../hooks/record/useRecord';
import { useFormatters } from '../../hooks/useFormatters';
import { useSession } from '../../hooks/useSession';
import { joinLabels } from '../../utils/joinLabels';

function LinkedRow({ link: { coInsured, person }, onUnlink }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const name = describeName(person, t);
  const removal = {
    icon: Unlink,
    tone: 'neutral',
    title: t('contract.link.remove'),
    subtitle: t('contract.link.removeHint', { name }),
    onPress: onUnlink,
  };
  return (
    <>
      <ListRow
        leading={<Icon icon={Link} color="$brand" size={18} />}
        title={t('contract.link.linked', { name })}
        titleProps={{ variant: 'body' }}
        onPress={() => setIsSheetOpen(true)}
      />
      <ActionSheet
        isOpen={isSheetOpen}
        title={coInsured.givenName}
        actions={[removal]}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

/** Asks who the person is, unless the record has nobody to choose. `onLink()` adds a person. */
function UnlinkedRow({ coInsured, onLink }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { account } = useSession();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const candidates = listLinkablePeople(usePeople(), listCoInsuredPersons(account));
  const hasChoice = candidates.length > 0;
  const name = coInsured.givenName;

  const hasBirthDate = ({ value }) => value.birthDate === coInsured.birthDate;
  const buildLinkAction = (candidate) => ({
    leading: <PersonAvatar person={candidate} size={40} />,
    title: describeName(candidate, t),
    subtitle: joinLabels(
      formatDate(candidate.value.birthDate),
      !hasBirthDate(candidate) && t('contract.link.otherBirthDate'),
    ),
    onPress: () => onLink(candidate.id),
  });
  return (
    <>
      <ListRow
        leading={<Icon icon={UserPlus} color="$brand" size={18} />}
        title={t(hasChoice ? 'contract.link.open' : 'contract.link.addDirectly', { name })}
        titleProps={{ color: '$brand' }}
        trailing={hasChoice ? undefined : null}
        onPress={() => (hasChoice ? setIsSheetOpen(true) : onLink())}
      />
      <ActionSheet
        isOpen={isSheetOpen}
        title={t('contract.link.question', { name })}
        actions={[
          ...candidates.filter(hasBirthDate).map(buildLinkAction),
          { icon: UserPlus, title: t('contract.link.add'), onPress: () => onLink() },
          ...candidates.filter((candidate) => !hasBirthDate(candidate)).map(buildLinkAction),
        ]}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

/** Shows and changes who a co-insured person is in the record. */
export function ContractLinkRow({ link }) {
  const { coInsured, status } = link;
  const { linking, unlinking } = useContractLinkMutations();
  return status === 'linked' ? (
    <LinkedRow link={link} onUnlink={() => unlinking.mutate(coInsured)} />
  ) : (
    <UnlinkedRow
      coInsured={coInsured}
      onLink={(personId) => linking.mutate([{ coInsured, personId }])}
    />
  );
}
