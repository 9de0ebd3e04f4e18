import { strFromU8, unzipSync } from 'fflate';

/** Runs an export. Returns the archive with its `paths`, `readText(path)` and `readJson(name)`. */
export async function readExport({ adapters, dataExport }, options) {
  const archive = await dataExport.createArchive({
    signal: new AbortController().signal,
    onProgress: () => {},
    ...options,
  });
  const contents = unzipSync(adapters.files.temporaryFiles.get(archive.uri));
  const readText = (path) => strFromU8(contents[path]);
  return {
    ...archive,
    paths: Object.keys(contents),
    readText,
    readJson: (name) => JSON.parse(readText(`data/${name}.json`)),
  };
}
