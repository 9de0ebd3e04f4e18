import { useTranslation } from 'react-i18next';

import { CardList } from '../../components/Card';
import { ListRow } from '../../components/ListRow';

/** `explanations` are `{ name, icon, tone }`; their text is under `sync.explanations.<name>`. */
export function ExplanationList({ explanations }) {
  const { t } = useTranslation();
  return (
    <CardList>
      {explanations.map(({ name, icon, tone }) => (
        <ListRow
          key={name}
          icon={icon}
          tone={tone}
          title={t(`sync.explanations.${name}.title`)}
          subtitle={t(`sync.explanations.${name}.message`)}
        />
      ))}
    </CardList>
  );
}
