import { useTranslation } from 'react-i18next';

import { Headline } from '../../components/Headline';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatters } from '../../hooks/useFormatters';
import { joinLabels } from '../../utils/joinLabels';

function getDayPeriod(hour) {
  if (hour < 4 || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

export function Greeting({ name }) {
  const { t } = useTranslation();
  const { formatPattern, formatShortDate } = useFormatters();
  const now = useCurrentTime();
  const greeting = t(`common.greeting.${getDayPeriod(now.getHours())}`);
  return (
    <Headline
      variant="display"
      overline={joinLabels(formatPattern(now, 'EEEE'), formatShortDate(now))}
      title={name ? `${greeting},` : `${greeting}.`}
      accent={name && `${name}.`}
    />
  );
}
