import {SettingsSection} from './SettingsSection';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {useOperatorLinks} from '../../components/useOperatorLinks';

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
    </SettingsSection>
  );
}
