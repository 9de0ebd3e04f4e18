import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { listSegments } from '../../components/invoices/payers';
import { Column, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useThemeColors } from '../../hooks/useThemeColors';
import { sumBy } from '../../utils/sumBy';

const CHART_HEIGHT = 96;
const MIN_SEGMENT_HEIGHT = 1;

const sumCents = (segments) => sumBy(segments, ({ cents }) => cents);

function MonthBar({ segments, maxCents }) {
  const colors = useThemeColors();
  const toHeight = (cents) => (cents / maxCents) * (CHART_HEIGHT - 2);
  return (
    <Svg width="100%" height={CHART_HEIGHT}>
      <Rect y={CHART_HEIGHT - 1} width="100%" height={1} fill={colors.border} />
      {segments.map(({ key, cents, color, opacity }, index) => (
        <Rect
          key={key}
          y={CHART_HEIGHT - 1 - toHeight(sumCents(segments.slice(0, index + 1)))}
          width="100%"
          height={Math.max(MIN_SEGMENT_HEIGHT, toHeight(cents) - 1)}
          rx={2}
          fill={colors[color.slice(1)]}
          fillOpacity={opacity}
        />
      ))}
    </Svg>
  );
}

/** Stacks the payers' shares for each of `months`, a result of `sumByMonth`. */
export function CostChart({ months }) {
  const { t } = useTranslation();
  const { formatPattern } = useFormatters();
  const bars = months.map(({ month, totals }) => ({ month, segments: listSegments(totals) }));
  const maxCents = Math.max(...bars.map(({ segments }) => sumCents(segments)));
  return (
    <View accessible role="img" aria-label={t('costs.overview.chart')}>
      <Row aria-hidden gap={7}>
        {bars.map(({ month, segments }) => (
          <Column key={month} flex={1} gap="$xs">
            <MonthBar segments={segments} maxCents={maxCents} />
            <Text variant="small" textAlign="center" maxFontSizeMultiplier={1.2}>
              {formatPattern(`${month}-01`, 'LLLLL')}
            </Text>
          </Column>
        ))}
      </Row>
    </View>
  );
}
