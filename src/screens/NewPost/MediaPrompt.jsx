import {View} from 'react-native';

import LIMITS from '../../api/limits.json';
import {ArchedIllustration} from '../../components/ArchedIllustration';
import {Button} from '../../components/Button';
import {Text} from '../../components/Text';
import {createThemedStyles, RADIUS, SPACING} from '../../theme';

const MEDIA_BUTTONS = [
  {
    mediaType: 'photo',
    label: 'Photos',
    icon: 'images-outline',
    'aria-label': 'Add photos',
  },
  {
    mediaType: 'video',
    label: 'Video',
    icon: 'videocam-outline',
    'aria-label': 'Add a video',
  },
];

/** The media field while the draft has no photo or video. */
export function MediaPrompt({pendingMediaType, onAddPress}) {
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      <View style={styles.arches}>
        <ArchedIllustration name="nails" width={52} height={65} />
        <ArchedIllustration name="hair" width={68} height={85} />
        <ArchedIllustration name="barber" width={52} height={65} />
      </View>
      <View>
        <Text variant="heading" align="center">
          Show the finished look
        </Text>
        <Text variant="small" color="textMuted" align="center">
          Up to {LIMITS.maxPostPhotoCount} photos, or one video of up to{' '}
          {LIMITS.maxVideoSeconds}&nbsp;seconds
        </Text>
      </View>
      <View style={styles.buttons}>
        {MEDIA_BUTTONS.map(({mediaType, ...buttonProps}) => (
          <Button
            key={mediaType}
            isCompact
            variant="secondary"
            isPending={mediaType === pendingMediaType}
            isDisabled={Boolean(pendingMediaType)}
            style={styles.button}
            onPress={() => onAddPress(mediaType)}
            {...buttonProps}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.control,
    backgroundColor: colors.brandSurface,
  },
  arches: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  button: {flexGrow: 1},
}));
