import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';

import {Avatar} from '../../components/Avatar';
import {BusinessPhoto} from '../../components/BusinessPhoto';
import {formatBusinessDetails} from '../../components/discovery/businessText';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {Text} from '../../components/Text';
import {joinDetails} from '../../format/text';
import {useRecentSearches} from '../../queries/discoveryPreferences';
import {createThemedStyles, GUTTER, RADIUS, SPACING} from '../../theme';

const THUMBNAIL_SIZE = 40;

/** Renders nothing when `children`, an array of rows, is empty. */
export function SuggestionSection({title, children}) {
  const styles = useStyles();
  if (children.length === 0) {
    return null;
  }
  return (
    <>
      <Text
        role="heading"
        variant="small"
        weight="semibold"
        color="textMuted"
        style={styles.title}>
        {title}
      </Text>
      {children}
    </>
  );
}

export function SearchTextRow({icon, title, onPress}) {
  const styles = useStyles();
  return (
    <ListRow
      leading={
        <View style={[styles.thumbnail, styles.iconFrame]}>
          <Icon name={icon} size={20} color="brand" />
        </View>
      }
      title={title}
      trailing={null}
      style={styles.row}
      onPress={onPress}
    />
  );
}

/** Opens a profile, and records its `title` as a recent search. */
function ProfileRow({screenName, params, ...rowProps}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const {addRecentSearch} = useRecentSearches();

  function openProfile() {
    addRecentSearch(rowProps.title);
    navigation.navigate(screenName, params);
  }

  return <ListRow style={styles.row} onPress={openProfile} {...rowProps} />;
}

export function BusinessRow({business}) {
  const styles = useStyles();
  const {id, name, cover, categories, distanceKm} = business;
  return (
    <ProfileRow
      leading={
        <BusinessPhoto
          uri={cover?.thumbnail}
          categories={categories}
          style={styles.thumbnail}
        />
      }
      title={name}
      subtitle={formatBusinessDetails(business)}
      screenName="Provider"
      params={{businessId: id, distanceKm}}
    />
  );
}

export function PeopleSection({users}) {
  return (
    <SuggestionSection title="People">
      {users.map(user => (
        <ProfileRow
          key={user.id}
          leading={<Avatar user={user} size={THUMBNAIL_SIZE} />}
          title={user.displayName}
          subtitle={joinDetails(`@${user.handle}`, user.business?.name)}
          screenName="UserProfile"
          params={{userId: user.id}}
        />
      ))}
    </SuggestionSection>
  );
}

const useStyles = createThemedStyles(colors => ({
  title: {marginHorizontal: GUTTER, marginTop: SPACING.md},
  row: {paddingVertical: SPACING.sm},
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: RADIUS.control,
  },
  iconFrame: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.brandSurface,
  },
}));
