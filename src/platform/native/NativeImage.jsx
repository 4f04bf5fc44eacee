import FastImage from '@d11/react-native-fast-image';

/** A cached image. `resizeMode` is 'cover' or 'contain'. */
export function NativeImage({uri, resizeMode, style, onError}) {
  return (
    <FastImage
      source={{uri}}
      resizeMode={resizeMode}
      style={style}
      onError={onError}
    />
  );
}

export async function clearImageCache() {
  await Promise.all([FastImage.clearMemoryCache(), FastImage.clearDiskCache()]);
}
