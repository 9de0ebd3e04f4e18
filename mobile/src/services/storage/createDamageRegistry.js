import { base64 } from '@scure/base';
import { createStore } from 'zustand/vanilla';

const COLLECTION = 'damagedRows';

/**
 * @typedef {object} DamagedRow A row that failed decryption and was set aside.
 * @property {string} collection
 * @property {string} id
 * @property {boolean} isChecked It was compared with the cloud copy, which did not repair it.
 */

const getRowKey = ({ collection, id }) => JSON.stringify([collection, id]);
const getRegistryRow = (row) => ({ collection: COLLECTION, id: getRowKey(row) });
const toDamagedRow = ({ collection, id, isChecked }) => ({ collection, id, isChecked });

/** Replaces the value of a registry row that is damaged itself. Its id names the original row. */
function buildUncheckedValue(rowKey) {
  const [collection, id] = JSON.parse(rowKey);
  return { collection, id, isChecked: false, isDismissed: false, payloads: [] };
}

/**
 * Keeps the rows that were set aside, with their payloads and file references.
 * The caller holds the storage's write lock during every function but `load`.
 */
export function createDamageRegistry({ fileReferences, readDecryptedRows, writeChanges }) {
  /** `rows` holds every DamagedRow, and `undismissedRows` those that the user has yet to dismiss. */
  const store = createStore(() => ({ rows: [], undismissedRows: [] }));
  const valuesByKey = new Map();

  function updateValues(values, deletedRows = []) {
    deletedRows.forEach((row) => valuesByKey.delete(getRowKey(row)));
    values.forEach((value) => valuesByKey.set(getRowKey(value), value));
    const allValues = [...valuesByKey.values()];
    store.setState({
      rows: allValues.map(toDamagedRow),
      undismissedRows: allValues.filter((value) => !value.isDismissed).map(toDamagedRow),
    });
  }

  function buildPut(value, addedFileIds = []) {
    const row = getRegistryRow(value);
    const fileIds = [...new Set([...fileReferences.listFileIds(row), ...addedFileIds])];
    return { ...row, value, fileIds };
  }

  const listValues = (rows) => rows.flatMap((row) => valuesByKey.get(getRowKey(row)) ?? []);

  async function load() {
    const rows = await readDecryptedRows(COLLECTION);
    updateValues(rows.map(({ id, value }) => value ?? buildUncheckedValue(id)));
  }

  /** @param {{ collection: string, id: string, payload: Uint8Array }[]} rows */
  async function addRows(rows) {
    const values = rows.map((row) => ({
      ...buildUncheckedValue(getRowKey(row)),
      payloads: [...(valuesByKey.get(getRowKey(row))?.payloads ?? []), base64.encode(row.payload)],
    }));
    await writeChanges({
      puts: values.map((value) => buildPut(value, fileReferences.listFileIds(value))),
      deletes: rows,
    });
    updateValues(values);
  }

  /**
   * Marks `rows` as checked and deletes `repairedRows`. A row that turns out to be lost is reported
   * again, because its dismissed notice announced a repair.
   */
  async function checkRows(rows, { repairedRows = [] } = {}) {
    const repairedKeys = new Set(repairedRows.map(getRowKey));
    const values = listValues(rows)
      .filter((value) => !value.isChecked && !repairedKeys.has(getRowKey(value)))
      .map((value) => ({ ...value, isChecked: true, isDismissed: false }));
    if (values.length === 0 && repairedRows.length === 0) return;
    await writeChanges({
      puts: values.map((value) => buildPut(value)),
      deletes: repairedRows.map(getRegistryRow),
    });
    updateValues(values, repairedRows);
  }

  async function dismissRows(rows) {
    const values = listValues(rows).map((value) => ({ ...value, isDismissed: true }));
    await writeChanges({ puts: values.map((value) => buildPut(value)) });
    updateValues(values);
  }

  const listFileIds = () =>
    [...valuesByKey.values()].flatMap((value) => fileReferences.listFileIds(getRegistryRow(value)));

  return { store, load, listFileIds, addRows, checkRows, dismissRows };
}
