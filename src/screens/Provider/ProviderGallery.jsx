import {useNavigation} from '@react-navigation/native';

import {useHeaderMetrics} from './useHeaderMetrics';
import {CoverPlaceholder} from '../../components/CoverPlaceholder';
import {Photo} from '../../components/Photo';
import {PhotoCarousel} from '../../components/PhotoCarousel';

const MAX_PHOTO_COUNT = 8;

/** The cover, then the latest looks. A look opens its post, where it can be booked. */
export function ProviderGallery({business, posts = []}) {
  const navigation = useNavigation();
  const {galleryHeight} = useHeaderMetrics();
  const photos = [
    {urls: business.cover},
    ...posts.map(post => ({urls: post.coverUrls, postId: post.id})),
  ]
    .filter(photo => photo.urls)
    .slice(0, MAX_PHOTO_COUNT);

  function openPhoto(index) {
    const {urls, postId} = photos[index];
    if (postId) {
      navigation.navigate('Post', {postId});
    } else {
      navigation.navigate('MediaViewer', {
        items: [{type: 'photo', url: urls.full, previewUrl: urls.feed}],
        initialIndex: 0,
      });
    }
  }

  if (photos.length === 0) {
    return (
      <Photo
        fallback={<CoverPlaceholder categories={business.categories} />}
        style={{height: galleryHeight}}
      />
    );
  }
  return (
    <PhotoCarousel
      uris={photos.map(photo => photo.urls.feed)}
      height={galleryHeight}
      label={`Photo from ${business.name}`}
      onPhotoPress={openPhoto}
    />
  );
}
