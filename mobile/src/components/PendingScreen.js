import { ErrorView } from './ErrorView';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { Skeleton, SkeletonBlock } from './Skeleton';

/** Takes the place of a detail screen whose `query` has no data: a skeleton, or the error. */
export function PendingScreen({ query, header = <ScreenHeader /> }) {
  return (
    <Screen header={header}>
      {query.isError ? (
        <ErrorView error={query.error} onRetry={query.refetch} />
      ) : (
        <Skeleton>
          <SkeletonBlock width="45%" />
          <SkeletonBlock width="65%" height={32} />
          <SkeletonBlock height={112} borderRadius="$card" />
          <SkeletonBlock height={168} borderRadius="$card" />
        </Skeleton>
      )}
    </Screen>
  );
}
