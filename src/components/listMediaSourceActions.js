/** ActionSheet actions that call `onSelect('library')` or `onSelect('camera')`. */
export function listMediaSourceActions(mediaType, onSelect) {
  const isVideo = mediaType === 'video';
  return [
    {
      label: 'Choose from library',
      icon: 'images-outline',
      onPress: () => onSelect('library'),
    },
    {
      label: isVideo ? 'Record a video' : 'Take a photo',
      icon: isVideo ? 'videocam-outline' : 'camera-outline',
      onPress: () => onSelect('camera'),
    },
  ];
}
