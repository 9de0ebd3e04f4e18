import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useContractLinkMutations, useContractLinks } from '../../hooks/record/useContractLinks';
import { useMutationWithErrorToast } from '../../hooks/useMutationWithErrorToast';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { Notice } from '../Notice';

const OPEN_STATUSES = ['missing', 'matched', 'ambiguous'];

const filterByStatus = (links, status) => links.filter((link) => link.status === status);
const getDeclineFlagName = ({ coInsured }) => `contractLinkDeclined/${coInsured.id}`;

/** Offers to add or link, in one step, those of `links` that need no choice. */
export function ContractLinkOffer({ links, otherActions = [] }) {
  const { t } = useTranslation();
  const { linking } = useContractLinkMutations();
  const [missing, matched, ambiguous] = OPEN_STATUSES.map((name) => filterByStatus(links, name));
  const requests = [...missing, ...matched].map(({ coInsured, person }) => ({
    coInsured,
    personId: person?.id,
  }));
  if (requests.length + ambiguous.length === 0) return null;

  function describeStatus(status) {
    const names = filterByStatus(links, status).map(({ coInsured }) => coInsured.givenName);
    return names.length > 0 ? t(`contract.offer.${status}`, { names: names.join(', ') }) : [];
  }

  const additionLabel = t(matched.length > 0 ? 'contract.offer.addAndLink' : 'contract.offer.add');
  const confirmation = {
    label: missing.length > 0 ? additionLabel : t('contract.offer.link'),
    isBusy: linking.isPending,
    onPress: () => linking.mutate(requests),
  };
  return (
    <Notice
      tone="info"
      icon={Users}
      title={t('contract.offer.title')}
      message={OPEN_STATUSES.flatMap(describeStatus).join('\n')}
      actions={requests.length > 0 ? [confirmation, ...otherActions] : otherActions}
    />
  );
}

/** The offer outside the contract screen. Declining holds on this phone, for the people it named. */
export function DeclinableContractLinkOffer() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isSignedIn } = useSession();
  const { flags } = useServices();
  const flagValues = useStore(flags.store);
  const links = useContractLinks().filter(
    (link) => link.status !== 'linked' && !flagValues[getDeclineFlagName(link)],
  );
  const declining = useMutationWithErrorToast(() =>
    Promise.all(links.map((link) => flags.setFlag(getDeclineFlagName(link), true))),
  );
  if (!isSignedIn) return null;
  return (
    <ContractLinkOffer
      links={links}
      otherActions={[
        { label: t('contract.offer.choose'), onPress: () => navigation.navigate('Contract') },
        { label: t('contract.offer.decline'), onPress: declining.mutate },
      ]}
    />
  );
}
