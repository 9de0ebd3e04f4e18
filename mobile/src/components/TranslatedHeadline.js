import { useTranslation } from 'react-i18next';

import { Headline } from './Headline';

/** A `Headline` from the `title`, `titleAccent` and `subtitle` under the translation key `textKey`. */
export function TranslatedHeadline({ textKey, values, ...props }) {
  const { t } = useTranslation();
  return (
    <Headline
      title={t(`${textKey}.title`, values)}
      accent={t(`${textKey}.titleAccent`, values)}
      subtitle={t(`${textKey}.subtitle`, values)}
      {...props}
    />
  );
}
