import {AboutSection} from './AboutSection';
import {groupPostsIntoRows, PostGridRow} from './PostGridRow';
import {RatingSummary} from './RatingSummary';
import {ReviewCard} from './ReviewCard';
import {ServiceRow} from './ServiceRow';
import {StaffRow} from './StaffRow';
import {listActiveServices} from '../../components/business/service/serviceFilters';
import {EmptyState} from '../../components/EmptyState';
import {PostGridSkeleton} from '../../components/post/PostGridSkeleton';
import {RowListSkeleton} from '../../components/skeleton/RowListSkeleton';

function buildServiceListProps({business, businessQuery}) {
  return {
    query: businessQuery,
    items: listActiveServices(business),
    renderItem: ({item}) => <ServiceRow business={business} service={item} />,
    emptyState: (
      <EmptyState
        icon="pricetags-outline"
        title="No services yet"
        message={
          business.isOwner
            ? 'Add what you offer, with its price and length.'
            : 'Check back soon for services and prices.'
        }
      />
    ),
  };
}

function buildPostListProps({business, postsQuery, navigation}) {
  return {
    query: postsQuery,
    items: groupPostsIntoRows(postsQuery.data),
    renderItem: ({item}) => <PostGridRow posts={item.posts} />,
    skeleton: <PostGridSkeleton />,
    emptyState: (
      <EmptyState
        icon="images-outline"
        title="No looks yet"
        message={
          business.isOwner
            ? 'Clients can book straight from the work you share.'
            : 'Work that the team shares will show up here.'
        }
        actionLabel={business.isOwner && 'Share a look'}
        onActionPress={() => navigation.navigate('NewPost')}
      />
    ),
  };
}

function buildStaffListProps({business, businessQuery}) {
  return {
    query: businessQuery,
    items: business.staff,
    renderItem: ({item}) => <StaffRow business={business} user={item} />,
  };
}

function buildReviewListProps({business, reviewsQuery, reviewSheets}) {
  const {reviews = [], summary} = reviewsQuery.data ?? {};
  return {
    query: reviewsQuery,
    items: reviews,
    intro: summary?.ratingCount > 0 && <RatingSummary summary={summary} />,
    renderItem: ({item}) => (
      <ReviewCard
        business={business}
        review={item}
        onReplyPress={reviewSheets.replySheet.openWith}
        onMenuPress={reviewSheets.menuSheet.openWith}
      />
    ),
    skeleton: <RowListSkeleton avatarSize={40} />,
    emptyState: (
      <EmptyState
        icon="star-outline"
        title="No reviews yet"
        message="Only clients who have had an appointment here can leave one."
      />
    ),
  };
}

function buildAboutListProps({business, businessQuery}) {
  return {
    query: businessQuery,
    items: [business],
    renderItem: ({item}) => <AboutSection business={item} />,
  };
}

/** `buildListProps` returns the tab's PaginatedList props, and an optional `intro` that precedes the items. */
export const TABS = [
  {value: 'services', label: 'Services', buildListProps: buildServiceListProps},
  {value: 'looks', label: 'Looks', buildListProps: buildPostListProps},
  {value: 'team', label: 'Team', buildListProps: buildStaffListProps},
  {value: 'reviews', label: 'Reviews', buildListProps: buildReviewListProps},
  {value: 'about', label: 'About', buildListProps: buildAboutListProps},
];
