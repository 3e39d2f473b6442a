import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Loaded } from '../../components/Loaded';
import { listRequests, type LoggedRequest, type Purpose } from '../../core/links/request-log';
import { useNavigator } from '../../state/routes';
import { useLibraryQuery } from '../../state/use-library-query';
import { EmptyState } from '../../ui/EmptyState';
import { formatMoment } from '../../ui/format';
import { Hairline } from '../../ui/Hairline';
import { List } from '../../ui/List';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { LAYOUT, MARGIN } from '../../ui/tokens';

const REQUESTS_A_PAGE = 100;
const PURPOSES: Record<Purpose, string> = { page: 'Page', picture: 'Picture', file: 'Download' };

export function RequestsScreen(): ReactNode {
  const [limit, setLimit] = useState(REQUESTS_A_PAGE);
  const query = useLibraryQuery(
    ['requests', limit],
    (library) => listRequests(library, limit),
    ['requests', 'items'],
    {
      keepPrevious: true,
    },
  );
  return (
    <Screen title="Request log" scrolls={false}>
      <Loaded query={query}>
        {(requests) =>
          requests.length === 0 ? (
            <EmptyState
              icon={ArrowUpDown}
              title="No requests"
              detail="When you save a link, each request for it is listed here."
            />
          ) : (
            <List
              data={requests}
              keyExtractor={({ id }) => String(id)}
              onEndReached={() => setLimit(requests.length + REQUESTS_A_PAGE)}
              ListHeaderComponent={
                <Text variant="quiet" tone="muted" style={LAYOUT.block}>
                  Newest first. Deleting an item deletes its requests.
                </Text>
              }
              renderItem={({ item, index }) => (
                <RequestRow request={item} namesItem={requests[index - 1]?.itemId !== item.itemId} />
              )}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}

function RequestRow({ request, namesItem }: { request: LoggedRequest; namesItem: boolean }): ReactNode {
  const { itemId, itemTitle, url, purpose, status, at } = request;
  const { navigate } = useNavigator();
  const title = (
    <Text variant="strong" numberOfLines={2} style={styles.title}>
      {itemTitle}
    </Text>
  );
  return (
    <>
      {namesItem && <Hairline />}
      {namesItem && <Row label={title} leadsOn onPress={() => navigate('Item', { itemId })} />}
      <View style={styles.request}>
        <Text variant="quiet" selectable>
          {url}
        </Text>
        <Text variant="quiet" tone="muted">
          {[PURPOSES[purpose], describeStatus(status), formatMoment(at)].join(' · ')}
        </Text>
      </View>
    </>
  );
}

function describeStatus(status: number | null): string {
  if (status === null) return 'No answer';
  return `${status < 300 ? 'OK' : status < 400 ? 'Redirect' : 'Error'} ${status}`;
}

const styles = StyleSheet.create({
  title: { maxWidth: '100%' },
  request: { paddingHorizontal: MARGIN, paddingBottom: 12 },
});
