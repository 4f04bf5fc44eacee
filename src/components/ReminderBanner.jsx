import {Notice} from './Notice';
import {usePlatform} from '../platform/PlatformContext';
import {useNotificationPermission} from '../session/notifications/useNotificationPermission';

/** Renders only without the notification permission. `style` sets its margins. */
export function ReminderBanner({message = 'Reminders are off.', style}) {
  const {links} = usePlatform();
  const {status, requestPermission} = useNotificationPermission();

  if (!status || status === 'granted') {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="notifications-off-outline"
      message={message}
      actionLabel="Turn on"
      style={style}
      onActionPress={() =>
        status === 'denied' ? links.openSettings() : requestPermission()
      }
    />
  );
}
