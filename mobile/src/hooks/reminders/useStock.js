import { useNavigation } from '@react-navigation/native';
import Package from 'lucide-react-native/icons/package';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useMissingLog } from './useMissingLog';
import { describeName } from '../../domain/record/alternatives';
import { describeDaysLeft } from '../../domain/reminders/describeStock';
import { getFirstUsageMonth } from '../../domain/reminders/stock';
import { forecastStock, isStockLow } from '../../domain/reminders/stockForecast';
import { joinLabels } from '../../utils/joinLabels';
import { useAllEntries } from '../record/useRecord';
import { useCurrentTime } from '../useCurrentTime';
import { useServices } from '../useServices';
import { useToday } from '../useToday';

const HORIZON_DAY_COUNT = 365;

/** `stock` has a year's forecast. It is undefined while loading, and for a medicine without one. */
export function useStock(medicineId) {
  const service = useServices().stock;
  const { stocks, error } = useStore(service.store);
  const entries = useAllEntries();
  const now = useCurrentTime();
  const derivedStock = stocks?.get(medicineId);
  const stock = useMemo(() => {
    if (derivedStock?.forecast?.type !== 'lasting') return derivedStock;
    const options = { now, horizonDayCount: HORIZON_DAY_COUNT };
    return { ...derivedStock, forecast: forecastStock(entries, derivedStock, options) };
  }, [derivedStock, entries, now]);
  const missingLog = useMissingLog(stock && getFirstUsageMonth(stock), useToday());
  if (missingLog) return missingLog;
  return { stock, isLoaded: stocks !== null && !error, error, retryLoad: service.refreshStocks };
}

/** Home's rows for the medicines that need a new pack. */
export function useStockTodos() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const forecasts = useStore(useServices().stock.store, (state) => state.forecasts);
  const entries = useAllEntries();
  const today = useToday();
  return forecasts
    .filter(({ medicineId }) => entries.medicine.has(medicineId))
    .filter(({ forecast }) => isStockLow(forecast, today))
    .map((stock) => {
      const medicine = entries.medicine.get(stock.medicineId);
      const person = entries.person.get(medicine.value.personId);
      return {
        id: `stock-${medicine.id}`,
        icon: Package,
        tone: 'warning',
        title: t('stock.todo', { medicine: describeName(medicine, t) }),
        subtitle: joinLabels(describeName(person, t), describeDaysLeft(stock, t)),
        dueDate: stock.forecast.shortageDate,
        onPress: () => navigation.navigate('Entry', { kind: 'medicine', entryId: medicine.id }),
      };
    });
}
