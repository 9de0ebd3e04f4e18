import { useTranslation } from 'react-i18next';

import { CardList } from '../../components/Card';
import { ListRow } from '../../components/ListRow';

/** `facts` are `{ name, icon, tone }`; their text is under `sync.facts.<name>`. */
export function FactList({ facts }) {
  const { t } = useTranslation();
  return (
    <CardList>
      {facts.map(({ name, icon, tone }) => (
        <ListRow
          key={name}
          icon={icon}
          tone={tone}
          title={t(`sync.facts.${name}.title`)}
          subtitle={t(`sync.facts.${name}.message`)}
        />
      ))}
    </CardList>
  );
}
