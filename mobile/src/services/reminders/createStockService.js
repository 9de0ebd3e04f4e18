import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { countUsages } from './countUsages';
import { buildDeletion, buildSave, combineEdits } from '../../domain/record/edits';
import { KINDS } from '../../domain/record/kinds';
import {
  computeBalance,
  findSupply,
  listStockEntries,
  listSupplies,
} from '../../domain/reminders/stock';
import { NOTICE_DAY_COUNT, forecastStock, planNotice } from '../../domain/reminders/stockForecast';
import { mapWithoutBlocking, yieldToEventLoop } from '../../utils/mapWithoutBlocking';
import { subscribeToSelection } from '../../utils/subscribeToSelection';
import { createDerivedRow } from '../storage/createDerivedRow';

const CACHE_COLLECTION = 'stockCaches';
// Each recorded dose and each return to the app moves the horizon along.
const NOTICE_HORIZON_DAY_COUNT = 60;

const listNoticeTimestamps = ({ value: balances }) => [
  ...new Set(balances.flatMap(({ notice }) => notice?.timestamp ?? [])),
];

/** Keeps what a forecast needs of `stock`. An unknown quantity is null. */
const toBalance = ({ medicineId, count, remainingQuantity = null }) => ({
  medicineId,
  count: { id: count.id, value: { unit: count.value.unit } },
  remainingQuantity,
});

/**
 * Derives each medicine's stock from the record, in the background and after the record has loaded.
 * One row keeps the balances and their notifications for the next launch, and a row per count caches
 * the usage of old months. Rows do not sync.
 */
export function createStockService({ crashReporter, crypto, deviceStatus, record, storage }) {
  const mutex = new Mutex();
  const store = createStore(() => ({
    /** By medicine id: the supply with its balance and `forecast`. Null until it is first derived. */
    stocks: null,
    /** Each balance with its `forecast`, from the moment that today's doses are loaded. */
    forecasts: [],
    error: null,
  }));
  const balances = createDerivedRow({
    crashReporter,
    storage,
    collection: 'stockBalances',
    initialValue: [],
  });
  /** @type {{ countId: string, months: object }[] | null} */
  let cacheRows = null;
  let isRefreshQueued = false;

  function forecastStoredBalances() {
    const { entries } = record.store.getState();
    const options = { now: new Date(), horizonDayCount: NOTICE_DAY_COUNT };
    const forecasts = balances
      .getValue()
      .filter(({ remainingQuantity }) => remainingQuantity !== null)
      .map((balance) => ({ ...balance, forecast: forecastStock(entries, balance, options) }));
    store.setState({ forecasts });
  }

  /** The usage of a loaded month changes with every dose and is cheap, so it causes no write. */
  async function saveCaches(supplies, usages) {
    const rows = supplies.map(({ count }, index) => ({
      countId: count.id,
      months: usages[index].cachedMonths,
    }));
    const toRowKey = ({ countId }) => ({ collection: CACHE_COLLECTION, id: countId });
    const puts = rows
      .filter((_row, index) => usages[index].hasReadMonth)
      .map((row) => ({ ...toRowKey(row), value: row }));
    const deletes = cacheRows
      .filter(({ countId }) => !rows.some((row) => row.countId === countId))
      .map(toRowKey);
    if (puts.length > 0 || deletes.length > 0) await storage.commit({ puts, deletes });
    cacheRows = rows;
  }

  function saveBalances(stocks, now) {
    const findNotice = (countId) =>
      balances.getValue().find(({ count }) => count.id === countId)?.notice;
    return balances.saveValue(
      stocks.map((stock) => ({
        ...toBalance(stock),
        notice: planNotice(stock, findNotice(stock.count.id), now),
      })),
    );
  }

  async function deriveStocks() {
    const recordState = record.store.getState();
    const { entries } = recordState;
    const supplies = listSupplies(entries);
    cacheRows ??= await storage.readRows(CACHE_COLLECTION);
    const usages = await countUsages({
      supplies: supplies.map((supply) => ({
        ...supply,
        cachedMonths: cacheRows.find(({ countId }) => countId === supply.count.id)?.months,
      })),
      recordState,
      readLogMonth: record.readLogMonth,
    });
    const now = new Date();
    const stocks = await mapWithoutBlocking(supplies, (supply, index) => {
      const stock = { ...supply, ...computeBalance(supply, usages[index].usage) };
      const options = { now, horizonDayCount: NOTICE_HORIZON_DAY_COUNT };
      const forecast = stock.unknownAmount === null ? forecastStock(entries, stock, options) : null;
      return { ...stock, forecast };
    });
    store.setState({
      stocks: new Map(stocks.map((stock) => [stock.medicineId, stock])),
      forecasts: stocks,
      error: null,
    });
    await saveBalances(stocks, now);
    await saveCaches(supplies, usages);
  }

  /** Requests that are made before a run starts share it. */
  function refreshStocks() {
    if (isRefreshQueued || !record.store.getState().isLoaded) return;
    isRefreshQueued = true;
    mutex
      .runExclusive(async () => {
        // The screen shows the edit that caused this run first.
        if (record.store.getState().entries.stock.size > 0) await yieldToEventLoop();
        isRefreshQueued = false;
        return deriveStocks();
      })
      .catch((error) => {
        crashReporter.recordError('stock', error);
        store.setState({ error });
      });
  }

  function start() {
    refreshStocks();
    return [
      subscribeToSelection(record.store, (state) => state.isScheduleLoaded, forecastStoredBalances),
      subscribeToSelection(record.store, (state) => state.entries, refreshStocks),
      subscribeToSelection(record.store, (state) => state.partitions, refreshStocks),
      subscribeToSelection(deviceStatus.store, (state) => state.isForeground, refreshStocks),
    ];
  }

  function buildValue(medicine, type, { quantity, unit }) {
    const { personId } = medicine.value;
    const recordedAt = new Date().toISOString();
    const value = { personId, medicineId: medicine.id, type, quantity, unit, recordedAt };
    return KINDS.stock.schema.parse(value);
  }

  /** A count replaces the counts and packs that this phone knows, whatever their clocks said. */
  function saveCount(medicine, fields) {
    const entryId = crypto.createUuid();
    const value = buildValue(medicine, 'count', fields);
    return record.applyEdit([entryId], (entries, author) =>
      combineEdits([
        buildSave(entries, { kind: 'stock', entryId, value, openedVersions: [] }, author),
        buildDeletion(entries, listStockEntries(entries, medicine.id), author),
      ]),
    );
  }

  /** A pack follows the count that it is added to, even if the counting phone's clock was ahead. */
  function addPack(medicine, fields) {
    const value = buildValue(medicine, 'pack', fields);
    const { count } = findSupply(record.store.getState().entries, medicine.id) ?? {};
    const earliestTimestamp = count ? Date.parse(count.value.recordedAt) + 1 : 0;
    const recordedAt = new Date(Math.max(Date.now(), earliestTimestamp)).toISOString();
    return record.saveEntry({ kind: 'stock', value: { ...value, recordedAt } });
  }

  function deleteStock(medicineId) {
    const stockEntries = listStockEntries(record.store.getState().entries, medicineId);
    return record.deleteEntries(
      'stock',
      stockEntries.map(({ id }) => id),
    );
  }

  /** @type {import('../notifications/createNotificationScheduler').NotificationSource} */
  const notificationSource = {
    buildNotifications() {
      return {
        lowPriorityEvents: listNoticeTimestamps(balances.store.getState()).map((timestamp) => ({
          id: `stock-${timestamp}`,
          timestamp,
          data: { topic: 'stock' },
          isTimeSensitive: false,
        })),
      };
    },
    subscribe: (listener) =>
      subscribeToSelection(balances.store, (state) => listNoticeTimestamps(state).join(), listener),
  };

  return {
    store,
    load: balances.load,
    start,
    refreshStocks,
    waitUntilIdle: () => mutex.runExclusive(() => {}),
    saveCount,
    addPack,
    deletePack: (packId) => record.deleteEntries('stock', [packId]),
    deleteStock,
    notificationSource,
  };
}
