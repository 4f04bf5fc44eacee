import {ScrollView, StyleSheet, View} from 'react-native';

import {BusinessSummary} from './BusinessSummary';
import {ChecklistCard} from './ChecklistCard';
import {SettingsRows} from './SettingsRows';
import {OwnerScreen} from '../../components/business/OwnerScreen';
import {ProfileActions} from '../../components/business/ProfileActions';
import {RowListSkeleton} from '../../components/skeleton/RowListSkeleton';
import {SkeletonBox} from '../../components/skeleton/Skeleton';
import {useRefreshControl} from '../../components/useRefreshControl';
import {GUTTER, SPACING, TOUCH_TARGET} from '../../theme';

function SettingsSkeleton() {
  return (
    <>
      <View style={styles.overview}>
        <SkeletonBox height={88} />
        <SkeletonBox height={TOUCH_TARGET} />
      </View>
      <RowListSkeleton rowCount={5} avatarSize={24} />
    </>
  );
}

function SettingsContent({business, businessQuery}) {
  return (
    <ScrollView
      refreshControl={useRefreshControl(businessQuery)}
      contentContainerStyle={styles.content}>
      <View style={styles.overview}>
        <BusinessSummary business={business} />
        <ProfileActions business={business} />
        <ChecklistCard business={business} />
      </View>
      <SettingsRows business={business} />
    </ScrollView>
  );
}

export function BusinessSettingsScreen() {
  return (
    <OwnerScreen title="Business settings" skeleton={<SettingsSkeleton />}>
      {(business, businessQuery) => (
        <SettingsContent business={business} businessQuery={businessQuery} />
      )}
    </OwnerScreen>
  );
}

const styles = StyleSheet.create({
  content: {paddingBottom: SPACING.lg},
  overview: {
    gap: SPACING.lg,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.sm,
  },
});
