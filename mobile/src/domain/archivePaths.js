// At 4 bytes a code point, a name with its counter and extension fits the usual 255 bytes.
const MAX_NAME_LENGTH = 60;
// Control characters, line separators and the marks that reverse the direction of text.
const INVISIBLE_PATTERN = /[\u0000-\u001f\u007f-\u009f\u200e\u200f\u2028-\u202e\u2066-\u2069]/g;
const FORBIDDEN_PATTERN = /[/\\:*?"<>|]/g;
const WINDOWS_DEVICE_PATTERN = /^(con|prn|aux|nul|conin\$|conout\$|(com|lpt)[\d¹²³]) *(\.|$)/i;

const isLoneSurrogate = (codePoint) => /^[\ud800-\udfff]$/.test(codePoint);
// A leading dot hides a file, and Windows drops a trailing dot or space.
const trimName = (name) => name.replace(/^[. ]+|[. ]+$/g, '');

/** Returns `text` as one path segment that Windows, macOS, Android and iOS can all create. */
export function toSafeName(text) {
  const visibleText = Array.from(text)
    .filter((codePoint) => !isLoneSurrogate(codePoint))
    .join('')
    .normalize('NFC')
    .replace(INVISIBLE_PATTERN, ' ')
    .replace(FORBIDDEN_PATTERN, '-')
    .replace(/\s+/g, ' ');
  const name = trimName(Array.from(trimName(visibleText)).slice(0, MAX_NAME_LENGTH).join(''));
  return name === '' || WINDOWS_DEVICE_PATTERN.test(name) ? `_${name}` : name;
}

/**
 * Returns `allocatePath({ directory?, name, extension? })`, which never returns a path twice, even
 * for a file system that ignores case. `directory` is an earlier result without an extension.
 */
export function createPathAllocator() {
  const usedKeys = new Set();
  const toKey = (path) => path.toLowerCase().toUpperCase();

  return function allocatePath({ directory, name, extension }) {
    const basePath = (directory ? `${directory}/` : '') + toSafeName(name);
    const suffix = extension ? `.${extension}` : '';
    let path = basePath + suffix;
    for (let count = 2; usedKeys.has(toKey(path)); count += 1)
      path = `${basePath} (${count})${suffix}`;
    usedKeys.add(toKey(path));
    return path;
  };
}
