import {useEffect, useState} from 'react';
import {createPortal} from 'react-dom';

import {
  addDisplayListener,
  pressPush,
  startNotificationSimulation,
} from './fakeNotifications';
import './notificationBanner.css';

const BANNER_DURATION_MS = 4000;

/** The system's banner for the latest push. */
export function FakeNotificationBanner() {
  const [push, setPush] = useState(null);

  useEffect(startNotificationSimulation, []);
  useEffect(() => addDisplayListener(setPush), []);
  useEffect(() => {
    const timer = push && setTimeout(() => setPush(null), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [push]);

  function handleClick() {
    pressPush(push);
    setPush(null);
  }

  return (
    push &&
    createPortal(
      <div
        className="notification-banner"
        data-title={push.title}
        data-body={push.body}
        onClick={handleClick}
      />,
      document.body,
    )
  );
}
