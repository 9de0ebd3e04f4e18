import { layOutCareChart } from './careChart';
import { hasPlannedTime } from './careLog';
import { createCareLabels } from './createCareLabels';
import colors from '../../constants/colors.json';
import { toCalendarDate } from '../../utils/dates';
import { escapeHtml } from '../../utils/escapeHtml';
import { joinLabels } from '../../utils/joinLabels';
import { formatMedicineName } from '../record/fieldTexts';
import { renderPersonPage } from '../record/printPages';

const { accent, border, brand, brandMuted, paperWhite, textMuted } = colors.light;
const CHART_WIDTH = 640;
const COLUMN_NAMES = ['time', 'temperature', 'medicine', 'amount', 'phone'];
const COLUMN_PERCENTS = [24, 14, 30, 12, 20];
const CURVE_ATTRIBUTES = `stroke="${accent}" stroke-width="2"`;

const renderLabel = (text, { x = 0, y, anchor = 'middle', color = textMuted }) =>
  `<text x="${x}" y="${y + 4}" text-anchor="${anchor}" fill="${color}">${escapeHtml(text)}</text>`;

const renderLine = (start, end, attributes) =>
  `<line x1="${start.x}" y1="${start.y}" x2="${end.x}" y2="${end.y}" ${attributes}/>`;

const renderCircle = ({ x, y, radius }, attributes) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" ${attributes}/>`;

function renderChart(events, labels) {
  const chart = layOutCareChart(events, CHART_WIDTH);
  const { hasLanes, left, width, height, medicines, markers } = chart;
  const shapes = [
    ...chart.gridLines.flatMap(({ celsius, y }) => [
      renderLabel(`${celsius}°`, { y, anchor: 'start' }),
      renderLine({ x: left, y }, { x: width, y }, `stroke="${border}"`),
    ]),
    ...chart.lines.map(({ start, end }) => renderLine(start, end, CURVE_ATTRIBUTES)),
    ...chart.points.map((point) =>
      renderCircle({ ...point, radius: 3.5 }, `fill="${paperWhite}" ${CURVE_ATTRIBUTES}`),
    ),
    ...markers.map((marker) => renderCircle(marker, `fill="${hasLanes ? brand : brandMuted}"`)),
    ...(hasLanes ? medicines : markers).map(({ abbreviation, x, y }) =>
      renderLabel(abbreviation, { x, y, anchor: hasLanes ? 'start' : 'middle', color: brand }),
    ),
    ...chart.ticks.map((tick) =>
      renderLabel(labels.formatTick(tick), { x: tick.x, y: chart.tickY }),
    ),
  ];
  return `<svg viewBox="0 0 ${width} ${height}" width="100%" font-size="11">${shapes.join('')}</svg>
    <p class="muted" style="margin-bottom: 1em">${escapeHtml(chart.legend)}</p>`;
}

function buildSection(events, labels, { t, formatters }) {
  const { formatDate, formatPattern } = formatters;
  const [firstDate, lastDate] = [events[0], events.at(-1)].map(({ timestamp }) =>
    toCalendarDate(timestamp),
  );
  function buildCells(event) {
    const isTemperature = event.kind === 'temperature';
    return [
      joinLabels(
        formatPattern(event.timestamp, 'P, HH:mm'),
        hasPlannedTime(event) && t('careLog.plannedTime'),
      ),
      isTemperature ? labels.formatCelsius(event.celsius) : null,
      formatMedicineName({ name: event.medicineName, strength: event.strength }),
      event.amount,
      event.deviceName,
    ];
  }
  return {
    heading: labels.describeRange({ firstDate, lastDate }, formatDate),
    chartHtml: renderChart(events, labels),
    columns: COLUMN_NAMES.map((name) => t(`careLog.print.${name}`)),
    columnPercents: COLUMN_PERCENTS,
    rows: events.map(buildCells),
  };
}

/**
 * Returns a printable page with a chart and a table for each of `eventLists`, and with `notes` on
 * what it includes. `context` is `{ t, formatters, today }`.
 */
export function renderCareLogPage(person, { eventLists, notes }, context) {
  const { t } = context;
  const labels = createCareLabels(context);
  const sections = [
    ...eventLists.map((events) => buildSection(events, labels, context)),
    { heading: t('careLog.print.scope'), items: [notes.join(' ')] },
  ];
  return renderPersonPage(person, { overline: t('careLog.title'), sections }, context);
}
