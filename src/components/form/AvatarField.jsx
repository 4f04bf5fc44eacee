import {useController, useWatch} from 'react-hook-form';
import {View} from 'react-native';

import {useSheet} from '../../hooks/useSheet';
import {createThemedStyles, RADIUS, SPACING} from '../../theme';
import {Avatar} from '../Avatar';
import {Icon} from '../Icon';
import {PhotoSourceSheet} from '../PhotoSourceSheet';
import {Text} from '../Text';
import {Touchable} from '../Touchable';

/** The form's `avatar` field: null, `{uri}` of the saved photo, or a picked MediaAsset. */
export function AvatarField({control}) {
  const styles = useStyles();
  const sheet = useSheet();
  const {field} = useController({control, name: 'avatar'});
  const displayName = useWatch({control, name: 'displayName'});

  return (
    <>
      <Touchable style={styles.button} onPress={sheet.open}>
        <View>
          <Avatar user={{displayName, avatarUrl: field.value?.uri}} size={96} />
          <View style={styles.cameraBadge}>
            <Icon name="camera" size={16} color="actionText" />
          </View>
        </View>
        <Text weight="semibold" color="brand">
          {field.value ? 'Change photo' : 'Add a photo'}
        </Text>
      </Touchable>
      <PhotoSourceSheet
        {...sheet.props}
        title="Profile photo"
        onPick={field.onChange}
        onRemove={field.value && (() => field.onChange(null))}
      />
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {alignItems: 'center', alignSelf: 'center', gap: SPACING.sm},
  cameraBadge: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
    width: 32,
    height: 32,
    borderWidth: 2,
    borderColor: colors.background,
    borderRadius: RADIUS.full,
    backgroundColor: colors.action,
  },
}));
