import { Mutex } from 'async-mutex';
import isEqual from 'fast-deep-equal';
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
import { forecastStock, planNotice } from '../../domain/reminders/stockForecast';
import { mapWithoutBlocking, yieldToEventLoop } from '../../utils/mapWithoutBlocking';
import { subscribeToSelection } from '../../utils/subscribeToSelection';

const COLLECTION = 'stockCaches';
// Each recorded dose and each return to the app moves the horizon along.
const NOTICE_HORIZON_DAY_COUNT = 60;

const listNoticeTimestamps = ({ rows }) => [
  ...new Set(rows.flatMap(({ notice }) => notice?.timestamp ?? [])),
];

/**
 * Derives each medicine's stock from the record, in the background and after the record has loaded.
 * A row per count caches the usage of old months and remembers the notification. Rows do not sync.
 */
export function createStockService({ crashReporter, crypto, deviceStatus, record, storage }) {
  const mutex = new Mutex();
  const store = createStore(() => ({
    /** By medicine id: the supply with its balance and `forecast`. Null until it is first derived. */
    stocks: null,
    /** @type {{ countId: string, months: object, notice: object | null }[]} */
    rows: [],
    error: null,
  }));
  let isRefreshQueued = false;

  async function load() {
    store.setState({ rows: await storage.readRows(COLLECTION) });
  }

  const findRow = (countId) => store.getState().rows.find((row) => row.countId === countId);

  /** The usage of a loaded month changes with every dose and is cheap, so it causes no write. */
  async function saveRows(rows, usages) {
    const toRowKey = ({ countId }) => ({ collection: COLLECTION, id: countId });
    const needsWrite = ({ countId, notice }, index) =>
      usages[index].hasReadMonth || !isEqual(notice, findRow(countId)?.notice);
    const puts = rows.filter(needsWrite).map((row) => ({ ...toRowKey(row), value: row }));
    const deletes = store
      .getState()
      .rows.filter(({ countId }) => !rows.some((row) => row.countId === countId))
      .map(toRowKey);
    if (puts.length > 0 || deletes.length > 0) await storage.commit({ puts, deletes });
    store.setState({ rows });
  }

  async function deriveStocks() {
    const recordState = record.store.getState();
    const { entries } = recordState;
    const supplies = listSupplies(entries);
    const usages = await countUsages({
      supplies: supplies.map((supply) => ({
        ...supply,
        cachedMonths: findRow(supply.count.id)?.months,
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
      error: null,
    });
    const rows = stocks.map((stock, index) => ({
      countId: stock.count.id,
      months: usages[index].cachedMonths,
      notice: planNotice(stock, findRow(stock.count.id)?.notice, now),
    }));
    await saveRows(rows, usages);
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
        lowPriorityEvents: listNoticeTimestamps(store.getState()).map((timestamp) => ({
          id: `stock-${timestamp}`,
          timestamp,
          data: { topic: 'stock' },
          isTimeSensitive: false,
        })),
      };
    },
    subscribe: (listener) =>
      subscribeToSelection(store, (state) => listNoticeTimestamps(state).join(), listener),
  };

  return {
    store,
    load,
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
