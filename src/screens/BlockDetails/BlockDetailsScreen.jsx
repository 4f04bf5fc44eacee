import {ScrollView, StyleSheet, View} from 'react-native';

import {CoveredAppointments} from './CoveredAppointments';
import {Button} from '../../components/Button';
import {describeBlockTime} from '../../components/calendar/blockTimes';
import {StaffScreen} from '../../components/calendar/StaffScreen';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {DetailRow} from '../../components/DetailRow';
import {OfflineReason} from '../../components/OfflineReason';
import {QueryBoundary} from '../../components/QueryBoundary';
import {ScreenFooter} from '../../components/ScreenFooter';
import {RowListSkeleton} from '../../components/skeleton/RowListSkeleton';
import {Text} from '../../components/Text';
import {useToast} from '../../components/ToastProvider';
import {useRefreshControl} from '../../components/useRefreshControl';
import {getStaffName} from '../../format/appointments';
import {useFocusedNavigation} from '../../hooks/useFocusedNavigation';
import {useSheet} from '../../hooks/useSheet';
import {useBlockQuery, useDeleteBlockMutation} from '../../queries/calendar';
import {GUTTER, SPACING} from '../../theme';

function BlockDetails({initialBlock, staff, timezone}) {
  const navigation = useFocusedNavigation();
  const showToast = useToast();
  const removalSheet = useSheet();
  const blockQuery = useBlockQuery(initialBlock.id);
  const deleteMutation = useDeleteBlockMutation(initialBlock.id);
  const refreshControl = useRefreshControl(blockQuery);
  const {coveredAppointments, ...block} = blockQuery.data ?? initialBlock;

  function removeBlock() {
    deleteMutation.mutate(undefined, {
      onSuccess() {
        showToast('Blocked time removed');
        navigation.goBack();
      },
    });
  }

  return (
    <>
      <ScrollView refreshControl={refreshControl}>
        <View style={styles.summary}>
          {block.note !== null && <Text variant="title">{block.note}</Text>}
          <DetailRow
            icon="calendar-outline"
            {...describeBlockTime(block, timezone)}
          />
          <DetailRow icon="person-outline" title={getStaffName(staff)} />
        </View>
        {!deleteMutation.isPending && !deleteMutation.isSuccess && (
          <QueryBoundary
            query={blockQuery}
            skeleton={<RowListSkeleton rowCount={2} />}>
            {() => (
              <CoveredAppointments
                appointments={coveredAppointments}
                staff={staff}
                timezone={timezone}
              />
            )}
          </QueryBoundary>
        )}
      </ScrollView>
      <ScreenFooter>
        <View style={styles.buttons}>
          <Button
            requiresConnection
            variant="danger"
            label="Remove"
            style={styles.button}
            onPress={removalSheet.open}
          />
          <Button
            requiresConnection
            variant="secondary"
            label="Edit"
            style={styles.button}
            onPress={() => navigation.navigate('EditBlock', {block})}
          />
        </View>
        <OfflineReason />
      </ScreenFooter>
      <ConfirmSheet
        {...removalSheet.props}
        title="Remove this blocked time?"
        message="Clients will be able to book it again."
        dismissLabel="Keep it blocked"
        confirmLabel="Remove blocked time"
        mutation={deleteMutation}
        onConfirm={removeBlock}
      />
    </>
  );
}

/** Params: the calendar's `block` and its `staff`, which show at once and offline. */
export function BlockDetailsScreen({route}) {
  const {block, staff} = route.params;
  return (
    <StaffScreen title="Blocked time">
      {({timezone}) => (
        <BlockDetails initialBlock={block} staff={staff} timezone={timezone} />
      )}
    </StaffScreen>
  );
}

const styles = StyleSheet.create({
  summary: {gap: SPACING.lg, padding: GUTTER},
  buttons: {flexDirection: 'row', gap: SPACING.sm},
  button: {flex: 1},
});
