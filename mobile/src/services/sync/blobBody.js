import { concatBytes } from '@noble/hashes/utils.js';

import { mapWithoutBlocking } from '../../utils/mapWithoutBlocking';

// The body is JSON Lines with short lines: on a phone, TextDecoder is a JavaScript loop over the
// bytes, and one call for the whole body would freeze the UI.
const ITEMS_PER_LINE = 100;
const LINE_FEED = 0x0a;

function splitIntoLines(name, items) {
  return Array.from({ length: Math.ceil(items.length / ITEMS_PER_LINE) }, (_, index) => ({
    [name]: items.slice(index * ITEMS_PER_LINE, (index + 1) * ITEMS_PER_LINE),
  }));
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

export async function encodeBody({ versions, supersededIds }) {
  const textEncoder = new TextEncoder();
  const encodedLines = await mapWithoutBlocking(
    [...splitIntoLines('versions', versions), ...splitIntoLines('supersededIds', supersededIds)],
    (line) => textEncoder.encode(`${JSON.stringify(line)}\n`),
  );
  return concatBytes(...encodedLines);
}

export async function decodeBody(bytes) {
  const textDecoder = new TextDecoder();
  const lines = await mapWithoutBlocking(splitAtLineFeeds(bytes), (line) =>
    JSON.parse(textDecoder.decode(line)),
  );
  return {
    versions: lines.flatMap((line) => line.versions ?? []),
    supersededIds: lines.flatMap((line) => line.supersededIds ?? []),
  };
}
