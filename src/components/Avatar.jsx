import {getInitials} from '../format/text';
import {useColors} from '../theme';
import {Icon} from './Icon';
import {Photo} from './Photo';
import {Text} from './Text';

/** A user's photo or initials. A null `user` (a guest or a deleted account) gets a silhouette. */
export function Avatar({user, size = 40, style}) {
  const colors = useColors();
  const fallback = user?.displayName ? (
    <Text
      weight="semibold"
      color="brand"
      allowFontScaling={false}
      style={{fontSize: size * 0.38, lineHeight: size * 0.5}}>
      {getInitials(user.displayName)}
    </Text>
  ) : (
    <Icon name="person" size={size / 2} color="brand" />
  );
  return (
    <Photo
      uri={user?.avatarUrl}
      fallback={fallback}
      style={[
        {
          width: size,
          height: size,
          borderRadius: size / 2,
          backgroundColor: colors.brandSurface,
        },
        style,
      ]}
    />
  );
}
