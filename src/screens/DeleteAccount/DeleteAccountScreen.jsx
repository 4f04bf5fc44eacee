import {StyleSheet, View} from 'react-native';

import {listConsequenceGroups} from './listConsequenceGroups';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {ConsequenceList} from '../../components/ConsequenceList';
import {FormIntro} from '../../components/form/FormIntro';
import {FormScrollView} from '../../components/form/FormScrollView';
import {SubmitButton} from '../../components/form/SubmitButton';
import {Notice} from '../../components/Notice';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {ScreenFooter} from '../../components/ScreenFooter';
import {ScreenHeader} from '../../components/ScreenHeader';
import {RowListSkeleton} from '../../components/skeleton/RowListSkeleton';
import {Text} from '../../components/Text';
import {useToast} from '../../components/ToastProvider';
import {useSheet} from '../../hooks/useSheet';
import {
  useDeleteAccountMutation,
  useDeletionPreviewQuery,
} from '../../queries/accountDeletion';
import {useSession} from '../../session/SessionProvider';
import {SPACING} from '../../theme';

function DeletionFooter({previewQuery}) {
  const {endSession} = useSession();
  const deleteMutation = useDeleteAccountMutation();
  const confirmSheet = useSheet();
  const showToast = useToast();

  function openConfirmation() {
    deleteMutation.reset();
    // Fixes the count that the user has read: the preview can refresh behind the sheet.
    confirmSheet.openWith({
      expectedKeptDepositCount: previewQuery.data.asClient.keptDepositCount,
    });
  }

  // Awaited, because the revoked socket can unmount this screen before the response arrives.
  async function deleteAccount() {
    try {
      await deleteMutation.mutateAsync(confirmSheet.subject);
    } catch (error) {
      // The sheet displays every other error.
      if (error.code === 'refund_changed') {
        confirmSheet.close();
        previewQuery.refetch();
      }
      return;
    }
    showToast('Your account has been deleted');
    await endSession();
  }

  return (
    <ScreenFooter>
      {deleteMutation.error?.code === 'refund_changed' && (
        <Notice
          tone="danger"
          title="Nothing was deleted"
          message="A refund deadline has just passed. Check your deposits above before you continue."
        />
      )}
      <SubmitButton
        variant="danger"
        label="Delete my account"
        onPress={openConfirmation}
      />
      <ConfirmSheet
        {...confirmSheet.props}
        title="Delete your account for good?"
        message="It happens right away, and nobody can restore it."
        dismissLabel="Keep my account"
        confirmLabel="Delete for good"
        mutation={deleteMutation}
        onConfirm={deleteAccount}
      />
    </ScreenFooter>
  );
}

export function DeleteAccountScreen() {
  const previewQuery = useDeletionPreviewQuery();
  return (
    <Screen>
      <ScreenHeader title="Delete account" />
      <QueryBoundary
        query={previewQuery}
        skeleton={<RowListSkeleton rowCount={6} avatarSize={24} />}>
        {preview => (
          <>
            <FormScrollView>
              <FormIntro
                title="Before you go"
                message="Deleting your account can't be undone. Here's what will happen."
              />
              {listConsequenceGroups(preview).map(({title, consequences}) => (
                <View key={title} style={styles.group}>
                  <Text role="heading" variant="title">
                    {title}
                  </Text>
                  <ConsequenceList consequences={consequences} />
                </View>
              ))}
            </FormScrollView>
            <DeletionFooter previewQuery={previewQuery} />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  group: {gap: SPACING.md, marginBottom: SPACING.sm},
});
