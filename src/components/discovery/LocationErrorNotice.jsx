import {usePlatform} from '../../platform/PlatformContext';
import {Notice} from '../Notice';

const MESSAGES = {
  location_denied: 'Preen needs your permission to use your location.',
  location_blocked: 'Location is turned off for Preen. Allow it in Settings.',
  location_unavailable:
    "We couldn't find you. Check that location services are on.",
};

/** Explains why the phone gave no position. */
export function LocationErrorNotice({error, style}) {
  const {links} = usePlatform();
  return (
    <Notice
      tone="warning"
      icon="location-outline"
      message={MESSAGES[error.code] ?? MESSAGES.location_unavailable}
      actionLabel={error.code === 'location_blocked' ? 'Settings' : undefined}
      style={style}
      onActionPress={() => links.openSettings()}
    />
  );
}
