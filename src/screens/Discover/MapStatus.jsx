import {ActivityIndicator, View} from 'react-native';

import {buildFloatingStyle} from './floatingStyle';
import {getErrorMessage} from '../../api/errorMessages';
import {useWiderRadiusAction} from '../../components/discovery/useWiderRadiusAction';
import {Text} from '../../components/Text';
import {TextButton} from '../../components/TextButton';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useIsOnline} from '../../hooks/useIsOnline';
import {createThemedStyles, SPACING, useColors} from '../../theme';

function StatusPanel({message, isLoading, actionLabel, onActionPress}) {
  const styles = useStyles();
  const colors = useColors();
  useAnnouncement(message);
  return (
    <View style={styles.panel}>
      {isLoading && (
        <ActivityIndicator aria-label="Loading" color={colors.brand} />
      )}
      <Text variant="small" style={styles.message}>
        {message}
      </Text>
      {actionLabel && (
        <TextButton
          label={actionLabel}
          variant="small"
          style={styles.action}
          onPress={onActionPress}
        />
      )}
    </View>
  );
}

/** The offline, error, loading, empty or truncated state of the map's pins. */
export function MapStatus({query, radiusKm}) {
  const isOnline = useIsOnline();
  const widerRadiusAction = useWiderRadiusAction(radiusKm);

  if (query.data?.length === 0) {
    return (
      <StatusPanel
        message={`No providers within ${radiusKm} km`}
        {...widerRadiusAction}
      />
    );
  }
  if (query.data) {
    return (
      query.hasNextPage && (
        <StatusPanel
          message={`Showing the ${query.data.length} nearest. Move the map to find more.`}
        />
      )
    );
  }
  if (!isOnline) {
    return (
      <StatusPanel message="Providers will load as soon as you reconnect." />
    );
  }
  if (query.isError && !query.isFetching) {
    return (
      <StatusPanel
        message={getErrorMessage(query.error)}
        actionLabel="Retry"
        onActionPress={() => query.refetch()}
      />
    );
  }
  return <StatusPanel isLoading message="Finding providers…" />;
}

const useStyles = createThemedStyles(colors => ({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    ...buildFloatingStyle(colors),
  },
  message: {flex: 1, paddingVertical: SPACING.lg},
  action: {maxWidth: '60%'},
}));
