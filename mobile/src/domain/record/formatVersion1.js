// Converts what release 1.0.0 wrote, on the phone and in the cloud alike. The results depend only
// on the input, so two phones that upgrade separately get the same versions.
import { toVersionId } from './versionIds';

export const upgradeVersion = (version) => ({
  ...version,
  id: toVersionId(version.id),
  deviceName: null,
});

export const upgradeSnapshot = ({ versions, supersededIds }) => ({
  versions: versions.map(upgradeVersion),
  supersededIds: supersededIds.map(toVersionId),
});
