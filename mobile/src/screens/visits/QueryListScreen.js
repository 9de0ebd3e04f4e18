import { CardListItem } from '../../components/Card';
import { ErrorView } from '../../components/ErrorView';
import { Headline } from '../../components/Headline';
import { ListScreen } from '../../components/ListScreen';
import { OfflineNotice } from '../../components/OfflineNotice';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ListSkeleton } from '../../components/Skeleton';

function ListPlaceholder({ query, emptyView }) {
  if (query.data) return emptyView;
  return query.isError ? (
    <ErrorView error={query.error} onRetry={query.refetch} />
  ) : (
    <ListSkeleton />
  );
}

/** The items of `query` as the rows of one card. Remaining props go to `ListScreen`. */
export function QueryListScreen({ title, query, emptyView, renderRow, ...props }) {
  const items = query.data ?? [];
  return (
    <ListScreen
      header={<ScreenHeader />}
      listHeader={
        <>
          <Headline title={title} />
          {query.data && <OfflineNotice query={query} />}
        </>
      }
      data={items}
      renderItem={({ item, index }) => (
        <CardListItem isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item)}
        </CardListItem>
      )}
      emptyView={<ListPlaceholder query={query} emptyView={emptyView} />}
      paginatedQuery={query}
      onRefresh={query.refetch}
      {...props}
    />
  );
}
