import {SettingsSection} from './SettingsSection';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {useExternalLinks} from '../../components/useExternalLinks';
import {useOperatorLinks} from '../../components/useOperatorLinks';

const GEONAMES_URL = 'https://www.geonames.org/about.html';

function ExternalLinkRow(rowProps) {
  return (
    <ListRow
      role="link"
      trailing={<Icon name="open-outline" size={18} color="textMuted" />}
      {...rowProps}
    />
  );
}

export function SupportSection() {
  const {openSupport, openTerms, openPrivacyPolicy} = useOperatorLinks();
  const {openWebPage} = useExternalLinks();
  return (
    <SettingsSection title="Help and legal">
      <ExternalLinkRow
        icon="help-buoy-outline"
        title="Contact support"
        onPress={openSupport}
      />
      <ExternalLinkRow
        icon="document-text-outline"
        title="Terms"
        onPress={openTerms}
      />
      <ExternalLinkRow
        icon="lock-closed-outline"
        title="Privacy Policy"
        onPress={openPrivacyPolicy}
      />
      <ExternalLinkRow
        icon="earth-outline"
        title="Place data"
        subtitle="Adapted from GeoNames, under CC BY 4.0"
        onPress={() => openWebPage(GEONAMES_URL)}
      />
    </SettingsSection>
  );
}
