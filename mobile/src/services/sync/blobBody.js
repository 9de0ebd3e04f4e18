import { concatBytes } from '@noble/hashes/utils.js';

import { upgradeSnapshot } from '../../domain/record/formatVersion1';
import { packIds, unpackIds } from '../../domain/record/versionIds';
import { mapWithoutBlocking } from '../../utils/mapWithoutBlocking';

// The body is JSON Lines with short lines: on a phone, TextDecoder is a JavaScript loop over the
// bytes, and one call for the whole body would freeze the UI.
const ITEMS_PER_LINE = 100;
const LINE_FEED = 0x0a;

function splitIntoChunks(items) {
  return Array.from({ length: Math.ceil(items.length / ITEMS_PER_LINE) }, (_, index) =>
    items.slice(index * ITEMS_PER_LINE, (index + 1) * ITEMS_PER_LINE),
  );
}

function splitAtLineFeeds(bytes) {
  const lines = [];
  let startIndex = 0;
  let endIndex = bytes.indexOf(LINE_FEED);
  while (endIndex !== -1) {
    lines.push(bytes.subarray(startIndex, endIndex));
    startIndex = endIndex + 1;
    endIndex = bytes.indexOf(LINE_FEED, startIndex);
  }
  return lines;
}

export async function encodeBody({ versions, supersededIds, logKeys }) {
  const textEncoder = new TextEncoder();
  const encodedLines = await mapWithoutBlocking(
    [
      ...(logKeys ? [{ logKeys }] : []),
      ...splitIntoChunks(versions).map((chunk) => ({ versions: chunk })),
      ...splitIntoChunks(supersededIds).map((chunk) => ({ packedIds: packIds(chunk) })),
    ],
    (line) => textEncoder.encode(`${JSON.stringify(line)}\n`),
  );
  return concatBytes(...encodedLines);
}

/** A body of `formatVersion` 1 is converted. It has no `logKeys`, and holds the log too. */
export async function decodeBody(bytes, formatVersion) {
  const textDecoder = new TextDecoder();
  const lines = await mapWithoutBlocking(splitAtLineFeeds(bytes), (line) =>
    JSON.parse(textDecoder.decode(line)),
  );
  const listItems = (name) => lines.flatMap((line) => line[name] ?? []);
  const versions = listItems('versions');
  const snapshot =
    formatVersion === 1
      ? upgradeSnapshot({ versions, supersededIds: listItems('supersededIds') })
      : { versions, supersededIds: listItems('packedIds').flatMap(unpackIds) };
  return { snapshot, logKeys: listItems('logKeys') };
}
