import { ErrorView } from '../../components/ErrorView';
import { Screen } from '../../components/Screen';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';

/** Takes the place of a detail screen whose `query` is loading or has failed. */
export function PendingDetailScreen({ header, query }) {
  return (
    <Screen header={header}>
      {query.isError ? (
        <ErrorView error={query.error} onRetry={query.refetch} />
      ) : (
        <Skeleton>
          <SkeletonBlock width="40%" />
          <SkeletonBlock width="65%" height={32} />
          <SkeletonBlock height={150} borderRadius="$card" />
          <SkeletonBlock height={190} borderRadius="$card" />
        </Skeleton>
      )}
    </Screen>
  );
}
