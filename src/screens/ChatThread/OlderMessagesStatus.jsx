import {StyleSheet} from 'react-native';

import {NextPageStatus} from '../../components/PaginatedList';
import {Text} from '../../components/Text';
import {useIsOnline} from '../../hooks/useIsOnline';
import {GUTTER} from '../../theme';

/** The loading, error or offline state above the oldest loaded message. */
export function OlderMessagesStatus({mutation, onRetry}) {
  if (!useIsOnline()) {
    return (
      <Text
        variant="caption"
        color="textMuted"
        align="center"
        style={styles.text}>
        Connect to see earlier messages
      </Text>
    );
  }
  return (
    <NextPageStatus
      query={{
        isFetchingNextPage: !mutation.isError,
        isFetchNextPageError: mutation.isError,
        error: mutation.error,
        fetchNextPage: onRetry,
      }}
    />
  );
}

const styles = StyleSheet.create({
  text: {marginTop: GUTTER},
});
