import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { usePeople, useRecordStatus } from './useRecord';
import { listContractLinks } from '../../domain/record/contractLinks';
import { listCoInsuredPersons } from '../../domain/record/coverage';
import { linkCoInsuredPersons, unlinkCoInsuredPerson } from '../../services/record/contractLinks';
import { showToast } from '../toasts';
import { useMutationWithErrorToast } from '../useMutationWithErrorToast';
import { useServices } from '../useServices';
import { useSession } from '../useSession';

/** Empty until the record is loaded, since every co-insured person would seem to be missing. */
export function useContractLinks() {
  const { account } = useSession();
  const { isLoaded } = useRecordStatus();
  const people = usePeople();
  return useMemo(
    () => (isLoaded ? listContractLinks(people, listCoInsuredPersons(account)) : []),
    [account, isLoaded, people],
  );
}

/** `linking` takes a list of `LinkRequest`, and `unlinking` a co-insured person. */
export function useContractLinkMutations() {
  const { t } = useTranslation();
  const { record } = useServices();
  const undoing = useMutationWithErrorToast((undo) => undo(), {
    onSuccess: () => showToast({ title: t('contract.link.undone') }),
  });
  const linking = useMutationWithErrorToast((requests) => linkCoInsuredPersons(record, requests), {
    onSuccess: ({ undo }, requests) =>
      showToast({
        title: t('contract.link.done', {
          count: requests.length,
          name: requests[0].coInsured.givenName,
        }),
        message: t('contract.link.undo'),
        onPress: () => undoing.mutate(undo),
      }),
  });
  const unlinking = useMutationWithErrorToast(({ id }) => unlinkCoInsuredPerson(record, id), {
    onSuccess: () => showToast({ title: t('contract.link.removed') }),
  });
  return { linking, unlinking };
}
