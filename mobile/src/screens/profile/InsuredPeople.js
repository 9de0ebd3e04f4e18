import { useTranslation } from 'react-i18next';

import { ContractLinkRow } from './ContractLinkRow';
import { Avatar } from '../../components/Avatar';
import { CardList } from '../../components/Card';
import { Column, Row } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { ContractLinkOffer } from '../../components/record/ContractLinkOffer';
import { PersonAvatar } from '../../components/record/PersonAvatar';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { getFullName } from '../../domain/getFullName';
import { listCoInsuredPersons } from '../../domain/record/coverage';
import { SELF_PERSON_ID } from '../../domain/record/entries';
import { useContractLinks } from '../../hooks/record/useContractLinks';
import { useEntry } from '../../hooks/record/useRecord';
import { useFormatters } from '../../hooks/useFormatters';
import { joinLabels } from '../../utils/joinLabels';

const AVATAR_SIZE = 40;

/** Lists the terms that the tariff has. Its own rate is listed even if it is zero. */
function TariffTerms({ tariff }) {
  const { t } = useTranslation();
  const { formatShortMoney } = useFormatters();
  const formatPercent = (percent) => t('contract.tariff.percent', { percent });
  const terms = [
    ['coveragePercent', formatPercent],
    ['beihilfePercent', formatPercent],
    ['deductibleCents', formatShortMoney],
    ['premiumRefundCents', formatShortMoney],
  ].filter(([name], index) => index === 0 || tariff[name] > 0);

  return (
    <Column gap="$xs" paddingVertical="$md">
      <Text variant="overline">{t('contract.tariff.name', { name: tariff.name })}</Text>
      {terms.map(([name, formatValue]) => (
        <Row key={name} accessible alignItems="baseline" gap="$md">
          <Text flex={1}>{t(`contract.tariff.${name}`)}</Text>
          <Text variant="figure">{formatValue(tariff[name])}</Text>
        </Row>
      ))}
    </Column>
  );
}

/** `insured` is the account or a co-insured person, and `person` their entry in the record. */
function InsuredCard({ insured, person, subtitle, children }) {
  const avatar = person ? (
    <PersonAvatar person={person} size={AVATAR_SIZE} />
  ) : (
    <Avatar name={insured.givenName} tone="neutral" size={AVATAR_SIZE} />
  );
  return (
    <CardList>
      <ListRow leading={avatar} title={getFullName(insured)} subtitle={subtitle} />
      {insured.tariff && <TariffTerms tariff={insured.tariff} />}
      {children}
    </CardList>
  );
}

/** The tariffs and co-insured persons of the contract, if it has any. */
export function InsuredPeople({ account }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const self = useEntry('person', SELF_PERSON_ID);
  const links = useContractLinks();
  const coInsuredPersons = listCoInsuredPersons(account);
  if (!account.tariff && coInsuredPersons.length === 0) return null;

  function renderCoInsured(coInsured) {
    const link = links.find((item) => item.coInsured === coInsured);
    const relation = t(`record.relations.${coInsured.relation}`);
    return (
      <InsuredCard
        key={coInsured.id}
        insured={coInsured}
        person={link?.status === 'linked' ? link.person : null}
        subtitle={joinLabels(relation, formatDate(coInsured.birthDate))}
      >
        {link && <ContractLinkRow link={link} />}
      </InsuredCard>
    );
  }

  return (
    <Section title={t(coInsuredPersons.length > 0 ? 'contract.people' : 'contract.ownTariff')}>
      <ContractLinkOffer links={links} />
      <InsuredCard insured={account} person={self} subtitle={t('contract.policyholder')} />
      {coInsuredPersons.map(renderCoInsured)}
    </Section>
  );
}
