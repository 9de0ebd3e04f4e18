import { Fragment, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Line, Text as SvgText } from 'react-native-svg';

import { Text } from '../../../components/Text';
import { TONES } from '../../../constants/tones';
import { layOutCareChart } from '../../../domain/reminders/careChart';
import { useCareLabels } from '../../../hooks/reminders/useCareLog';
import { useThemeColor, useThemeColors } from '../../../hooks/useThemeColors';

const INITIAL_WIDTH = 250;
// Moves a label's baseline down so that the label is centred on its position.
const BASELINE_OFFSET = 4;

function ChartText({ y, color = '$textMuted', ...props }) {
  return (
    <SvgText
      y={y + BASELINE_OFFSET}
      fill={useThemeColor(color)}
      fontFamily="DMSans_600SemiBold"
      fontSize={11}
      {...props}
    />
  );
}

function DoseMarker({ marker: { x, y, radius, abbreviation }, tone, hasLabel }) {
  const { color, backgroundColor } = TONES[tone];
  const fill = useThemeColor(hasLabel ? backgroundColor : color);
  return (
    <>
      <Circle cx={x} cy={y} r={radius} fill={fill} />
      {hasLabel && (
        <ChartText x={x} y={y} color={color} textAnchor="middle">
          {abbreviation}
        </ChartText>
      )}
    </>
  );
}

function TemperaturePlot({ chart: { gridLines, lines, points, left, width } }) {
  const colors = useThemeColors();
  const curveProps = { stroke: colors.accent, strokeWidth: 2 };
  return (
    <>
      {gridLines.map(({ celsius, y }) => (
        <Fragment key={celsius}>
          <ChartText x={0} y={y}>{`${celsius}°`}</ChartText>
          <Line x1={left} x2={width} y1={y} y2={y} stroke={colors.border} />
        </Fragment>
      ))}
      {lines.map(({ start, end }) => (
        <Line key={end.id} x1={start.x} y1={start.y} x2={end.x} y2={end.y} {...curveProps} />
      ))}
      {points.map(({ id, x, y }) => (
        <Circle key={id} cx={x} cy={y} r={3.5} fill={colors.surface} {...curveProps} />
      ))}
    </>
  );
}

/** The timeline below the chart gives every figure as text. */
export function CareChart({ events, getTone }) {
  const { t } = useTranslation();
  const labels = useCareLabels();
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const chart = useMemo(() => layOutCareChart(events, width), [events, width]);
  return (
    <>
      <View
        accessible
        role="img"
        aria-label={t('careLog.chart', { summary: labels.summarizeEvents(events) })}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      >
        <Svg width={width} height={chart.height}>
          <TemperaturePlot chart={chart} />
          {chart.hasLanes &&
            chart.medicines.map(({ medicineId, abbreviation, y }) => (
              <ChartText key={medicineId} x={0} y={y} color={TONES[getTone(medicineId)].color}>
                {abbreviation}
              </ChartText>
            ))}
          {chart.markers.map((marker) => (
            <DoseMarker
              key={marker.id}
              marker={marker}
              tone={getTone(marker.medicineId)}
              hasLabel={!chart.hasLanes}
            />
          ))}
          {chart.ticks.map((tick) => (
            <ChartText key={tick.timestamp} x={tick.x} y={chart.tickY} textAnchor="middle">
              {labels.formatTick(tick)}
            </ChartText>
          ))}
        </Svg>
      </View>
      {chart.legend ? <Text variant="small">{chart.legend}</Text> : null}
    </>
  );
}
