import {Fragment} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {describeService} from './describeService';
import {Divider} from '../../components/Divider';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {SectionHeader} from '../../components/SectionHeader';
import {GUTTER} from '../../theme';

export function ServiceChoice({services, isRequestedServiceMissing, onSelect}) {
  return (
    <ScrollView>
      {isRequestedServiceMissing && (
        <Notice
          tone="warning"
          message="That service is no longer offered."
          style={styles.inset}
        />
      )}
      <SectionHeader title="Choose a service" />
      {services.map(service => (
        <Fragment key={service.id}>
          <ListRow
            title={service.name}
            subtitle={describeService(service)}
            onPress={() => onSelect(service.id)}
          />
          <Divider style={styles.inset} />
        </Fragment>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  inset: {marginHorizontal: GUTTER},
});
