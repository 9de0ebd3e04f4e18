// Counts the blocks of a JPEG scan without computing pixels (ITU-T T.81, annexes B, C and F.2). The
// phone's decoders do not report missing blocks, and JavaScript decoders block the thread.

import { yieldToEventLoop } from '../../utils/mapWithoutBlocking';

const SEQUENTIAL_FRAME_MARKERS = [0xc0, 0xc1];
const HUFFMAN_TABLE_MARKER = 0xc4;
const RESTART_INTERVAL_MARKER = 0xdd;
const MAX_CODE_LENGTH = 16;
const AC_TABLE_CLASS = 0x10;
const END_OF_BLOCK = 0x00;
const BLOCK_EDGE_LENGTH = 8;
const COEFFICIENT_COUNT = 64;
const MCUS_PER_TASK = 256;

const readUint16 = (bytes, index) => bytes[index] * 256 + bytes[index + 1];

/** Returns tables by id. A table maps the next 16 bits to `codeLength * 256 + symbol`, or to 0. */
function readHuffmanTables(segments) {
  const tables = new Map();
  for (const { payload } of segments.filter(({ marker }) => marker === HUFFMAN_TABLE_MARKER)) {
    let index = 0;
    while (index < payload.length) {
      const table = new Uint16Array(2 ** MAX_CODE_LENGTH);
      tables.set(payload[index], table);
      const codeCounts = payload.subarray(index + 1, index + 1 + MAX_CODE_LENGTH);
      index += 1 + MAX_CODE_LENGTH;
      let entryIndex = 0;
      for (let codeLength = 1; codeLength <= MAX_CODE_LENGTH; codeLength += 1) {
        const entryCount = 2 ** (MAX_CODE_LENGTH - codeLength);
        for (const symbol of payload.subarray(index, index + codeCounts[codeLength - 1])) {
          table.fill(codeLength * 256 + symbol, entryIndex, entryIndex + entryCount);
          entryIndex += entryCount;
          index += 1;
        }
      }
    }
  }
  return tables;
}

/**
 * Returns the number of minimum coded units (MCUs) and the tables of each block in one, or null
 * unless this scan alone can hold the whole image.
 */
function readScanLayout(segments) {
  const frame = segments.find(({ marker }) => SEQUENTIAL_FRAME_MARKERS.includes(marker))?.payload;
  const scanHeader = segments.at(-1).payload;
  const componentCount = scanHeader[0];
  if (!frame || frame[5] !== componentCount) return null;

  const tables = readHuffmanTables(segments);
  const components = Array.from({ length: componentCount }, (_, index) => {
    const samplingFactors = componentCount === 1 ? 0x11 : frame[7 + 3 * index];
    const tableIds = scanHeader[2 + 2 * index];
    return {
      columnCount: samplingFactors >> 4,
      rowCount: samplingFactors & 0x0f,
      dcTable: tables.get(tableIds >> 4),
      acTable: tables.get(AC_TABLE_CLASS + (tableIds & 0x0f)),
    };
  });
  const isDecodable = ({ columnCount, rowCount, dcTable, acTable }) =>
    columnCount > 0 && rowCount > 0 && dcTable && acTable;
  if (componentCount === 0 || !components.every(isDecodable)) return null;

  const mcuWidth = BLOCK_EDGE_LENGTH * Math.max(...components.map((item) => item.columnCount));
  const mcuHeight = BLOCK_EDGE_LENGTH * Math.max(...components.map((item) => item.rowCount));
  const restartSegment = segments.find(({ marker }) => marker === RESTART_INTERVAL_MARKER);
  return {
    mcuCount:
      Math.ceil(readUint16(frame, 3) / mcuWidth) * Math.ceil(readUint16(frame, 1) / mcuHeight),
    blocks: components.flatMap((item) => Array(item.columnCount * item.rowCount).fill(item)),
    restartInterval: restartSegment ? readUint16(restartSegment.payload, 0) : 0,
  };
}

/** Each function returns false if the scan ends early or holds an invalid code. */
function createScanReader(bytes) {
  let index = 0;
  let bitBuffer = 0;
  let bitCount = 0;

  // Stops at a marker. A data byte 0xff is followed by a stuffed 0x00.
  function fillBuffer() {
    while (bitCount < MAX_CODE_LENGTH && index < bytes.length) {
      const byte = bytes[index];
      if (byte === 0xff && bytes[index + 1] !== 0x00) return;
      index += byte === 0xff ? 2 : 1;
      bitBuffer = (bitBuffer << 8) | byte;
      bitCount += 8;
    }
  }

  /** Returns the next symbol, or -1, and skips the value whose bit count is its low nibble. */
  function readSymbol(table) {
    fillBuffer();
    const entry = table[(bitBuffer << (32 - bitCount)) >>> MAX_CODE_LENGTH];
    bitCount -= entry >> 8;
    if (entry === 0 || bitCount < 0) return -1;
    fillBuffer();
    bitCount -= entry & 0x0f;
    return bitCount < 0 ? -1 : entry & 0xff;
  }

  function skipBlock({ dcTable, acTable }) {
    if (readSymbol(dcTable) === -1) return false;
    let coefficientIndex = 1;
    while (coefficientIndex < COEFFICIENT_COUNT) {
      const symbol = readSymbol(acTable);
      if (symbol === -1) return false;
      if (symbol === END_OF_BLOCK) break;
      coefficientIndex += 1 + (symbol >> 4);
    }
    return true;
  }

  function skipRestartMarker() {
    while (bytes[index] === 0xff) index += 1;
    const marker = bytes[index];
    index += 1;
    bitCount = 0;
    return marker >= 0xd0 && marker <= 0xd7;
  }

  return { skipBlock, skipRestartMarker };
}

/** `segments` end with the header of the scan that `scanBytes` begin with. */
export async function hasCompleteScan({ segments, scanBytes }) {
  const layout = readScanLayout(segments);
  if (!layout) return false;
  const { mcuCount, blocks, restartInterval } = layout;
  const reader = createScanReader(scanBytes);
  for (let mcuIndex = 0; mcuIndex < mcuCount; mcuIndex += 1) {
    const isRestart = restartInterval > 0 && mcuIndex > 0 && mcuIndex % restartInterval === 0;
    if (isRestart && !reader.skipRestartMarker()) return false;
    if (!blocks.every(reader.skipBlock)) return false;
    if ((mcuIndex + 1) % MCUS_PER_TASK === 0) await yieldToEventLoop();
  }
  return true;
}
