import {useNavigation, useRoute} from '@react-navigation/native';
import {useState} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {ProviderFooter} from './ProviderFooter';
import {ProviderGallery} from './ProviderGallery';
import {ProviderSummary} from './ProviderSummary';
import {TABS} from './providerTabs';
import {ProviderTopBar} from './ProviderTopBar';
import {ReviewSheets, useReviewSheets} from './ReviewSheets';
import {useCollapsingHeader} from './useCollapsingHeader';
import {PaginatedList} from '../../components/PaginatedList';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {UnderlineTabs} from '../../components/UnderlineTabs';
import {useRefreshControl} from '../../components/useRefreshControl';
import {useReviewsQuery} from '../../queries/reviews';

/** One list, whose header is the gallery, summary and tabs, and whose items are the selected tab's. */
export function ProviderProfile({businessQuery, postsQuery}) {
  const navigation = useNavigation();
  const {params} = useRoute();
  const business = businessQuery.data;
  const tab = TABS.find(({value}) => value === params.tab) ?? TABS[0];
  const reviewsQuery = useReviewsQuery(business.id, {
    enabled: tab.value === 'reviews',
  });
  const reviewSheets = useReviewSheets();
  const {isCollapsed, areTabsPinned, scrollToTabs, onHeaderLayout, listProps} =
    useCollapsingHeader(params.tab);
  const [tabBarHeight, setTabBarHeight] = useState(0);

  const {intro, skeleton, emptyState, ...tabListProps} = tab.buildListProps({
    business,
    businessQuery,
    postsQuery,
    reviewsQuery,
    reviewSheets,
    navigation,
  });
  const refreshControl = useRefreshControl(
    {refetch: refetchProfile},
    {progressViewOffset: useSafeAreaInsets().top},
  );

  function refetchProfile() {
    businessQuery.refetch();
    return tabListProps.query.refetch({cancelRefetch: false});
  }

  function selectTab(value) {
    navigation.setParams({tab: value});
    scrollToTabs();
  }

  const tabBar = (
    <View
      onLayout={({nativeEvent}) => setTabBarHeight(nativeEvent.layout.height)}>
      <UnderlineTabs
        tabs={TABS}
        selectedValue={tab.value}
        onSelect={selectTab}
      />
    </View>
  );
  const listHeader = (
    <>
      <View onLayout={onHeaderLayout}>
        <ProviderGallery business={business} posts={postsQuery.data} />
        <ProviderSummary
          business={business}
          distanceKm={params.distanceKm}
          onRatingPress={() => selectTab('reviews')}
        />
      </View>
      {areTabsPinned ? <View style={{height: tabBarHeight}} /> : tabBar}
      {intro}
    </>
  );
  // Without the View, a state would centre itself in the list, partly below the viewport.
  const tabPlaceholder = (
    <View>
      <QueryBoundary query={tabListProps.query} skeleton={skeleton}>
        {() => emptyState}
      </QueryBoundary>
    </View>
  );

  return (
    <Screen isUnderStatusBar>
      <ProviderTopBar
        business={business}
        hasPhoto={Boolean(business.cover || postsQuery.data?.length)}
        isCollapsed={isCollapsed}>
        {areTabsPinned && tabBar}
      </ProviderTopBar>
      <PaginatedList
        ListHeaderComponent={listHeader}
        ListEmptyComponent={tabPlaceholder}
        getItemType={() => tab.value}
        refreshControl={refreshControl}
        showsVerticalScrollIndicator={false}
        {...listProps}
        {...tabListProps}
      />
      <ProviderFooter business={business} />
      <ReviewSheets {...reviewSheets} />
    </Screen>
  );
}
