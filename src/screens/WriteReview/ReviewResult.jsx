import {useNavigation} from '@react-navigation/native';
import {ScrollView, StyleSheet} from 'react-native';

import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {ScreenFooter} from '../../components/ScreenFooter';
import {StarRating} from '../../components/StarRating';
import {CATEGORIES} from '../../format/categories';

export function ReviewResult({business, rating}) {
  const navigation = useNavigation();
  return (
    <>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}>
        <EmptyState
          illustration={CATEGORIES[business.categories[0]].illustration}
          title="Thanks for your review"
          message={`It helps others decide whether ${business.name} is right for them.`}>
          <StarRating rating={rating} size={28} />
        </EmptyState>
      </ScrollView>
      <ScreenFooter>
        <Button label="Done" onPress={() => navigation.goBack()} />
        <Button
          variant="secondary"
          label="See all reviews"
          onPress={() =>
            navigation.popTo('Provider', {
              businessId: business.id,
              tab: 'reviews',
            })
          }
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1},
});
