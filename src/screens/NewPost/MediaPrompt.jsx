import {View} from 'react-native';

import LIMITS from '../../api/limits.json';
import {Button} from '../../components/Button';
import {Illustration} from '../../components/Illustration';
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
        <Illustration name="nails" style={styles.sideArch} />
        <Illustration name="hair" style={styles.centerArch} />
        <Illustration name="barber" style={styles.sideArch} />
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

function buildArchStyle(width) {
  return {
    width,
    height: width * 1.25,
    borderRadius: RADIUS.control,
    borderTopLeftRadius: width / 2,
    borderTopRightRadius: width / 2,
  };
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
  sideArch: buildArchStyle(52),
  centerArch: buildArchStyle(68),
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  button: {flexGrow: 1},
}));
