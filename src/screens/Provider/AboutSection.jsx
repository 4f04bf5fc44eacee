import {StyleSheet, View} from 'react-native';

import {HoursTable} from './HoursTable';
import {AddressPinMap} from '../../components/AddressPinMap';
import {Divider} from '../../components/Divider';
import {ListRow} from '../../components/ListRow';
import {ReportSheet} from '../../components/safety/ReportSheet';
import {SectionHeader} from '../../components/SectionHeader';
import {Text} from '../../components/Text';
import {useExternalLinks} from '../../components/useExternalLinks';
import {listOpenWeekdays} from '../../format/businessSettings';
import {useSheet} from '../../hooks/useSheet';
import {GUTTER, SPACING} from '../../theme';

export function AboutSection({business}) {
  const {description, hours, timezone, address, lat, lng, phone, email} =
    business;
  const {openDirections, callPhoneNumber, composeEmail} = useExternalLinks();
  const reportSheet = useSheet();
  const hasHours = listOpenWeekdays(hours).length > 0;

  return (
    <View style={styles.section}>
      {description !== null && (
        <Text style={styles.description}>{description}</Text>
      )}
      {hasHours && (
        <>
          <SectionHeader title="Opening hours" />
          <HoursTable hours={hours} timezone={timezone} />
        </>
      )}
      <SectionHeader title="Location and contact" />
      <View style={styles.map}>
        <AddressPinMap lat={lat} lng={lng} />
      </View>
      <ListRow
        icon="navigate-outline"
        title="Get directions"
        subtitle={address}
        onPress={() => openDirections(business)}
      />
      {phone !== null && (
        <ListRow
          icon="call-outline"
          title="Call"
          subtitle={business.formattedPhone}
          onPress={() => callPhoneNumber(phone)}
        />
      )}
      {email !== null && (
        <ListRow
          icon="mail-outline"
          title="E-mail"
          subtitle={email}
          onPress={() => composeEmail(email)}
        />
      )}
      {!business.isOwner && (
        <>
          <Divider style={styles.divider} />
          <ListRow
            icon="flag-outline"
            title="Report this provider"
            color="textMuted"
            trailing={null}
            onPress={reportSheet.open}
          />
          <ReportSheet
            {...reportSheet.props}
            subjectType="user"
            subjectId={business.ownerId}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {paddingBottom: SPACING.lg},
  description: {paddingHorizontal: GUTTER, paddingTop: SPACING.lg},
  map: {paddingHorizontal: GUTTER, paddingVertical: SPACING.xs},
  divider: {marginHorizontal: GUTTER, marginVertical: SPACING.sm},
});
