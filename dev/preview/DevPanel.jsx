import {useQuery} from '@tanstack/react-query';
import axios from 'axios';
import {useEffect, useState} from 'react';

import {readDeviceSettings, updateDeviceSettings} from './deviceSettings';

const POLL_INTERVAL_MS = 1500;
const LATEST_MESSAGE_COUNT = 4;
const SWITCH_LABELS = {
  isLocationAllowed: 'Allow location',
  areNotificationsAllowed: 'Allow notifications',
  isOffline: 'Offline',
};

function useDevList(path) {
  return useQuery({
    queryKey: [path],
    queryFn: async () =>
      (await axios.get(readDeviceSettings().apiUrl + path)).data.items,
    refetchInterval: POLL_INTERVAL_MS,
    retry: false,
  }).data;
}

function TestLogins() {
  const logins = useDevList('/dev/test-logins');
  if (!logins) {
    return <p>Waiting for the server. Its first start loads the demo data.</p>;
  }
  return logins.map(({identifier, description}) => (
    <a
      key={identifier}
      target="phone"
      href={`/phone.html?${new URLSearchParams({login: identifier})}`}>
      <strong>{description}</strong>
      <span>{identifier}</span>
    </a>
  ));
}

function LatestMessages() {
  const entries = (useDevList('/dev/outbox') ?? []).filter(
    ({channel}) => channel !== 'push',
  );
  if (entries.length === 0) {
    return <p>Sign-in codes appear here.</p>;
  }
  return entries
    .slice(-LATEST_MESSAGE_COUNT)
    .reverse()
    .map(({recipient, body}, index) => (
      <p key={index}>
        <strong>{body.match(/^\d{6}/)?.[0] ?? body}</strong> to {recipient}
      </p>
    ));
}

function DeviceSwitches() {
  return Object.entries(SWITCH_LABELS).map(([settingName, label]) => (
    <label key={settingName}>
      {label}
      <input
        type="checkbox"
        role="switch"
        defaultChecked={readDeviceSettings()[settingName]}
        onChange={event =>
          updateDeviceSettings({[settingName]: event.target.checked})
        }
      />
    </label>
  ));
}

function LastExternalUrl() {
  const [externalUrl, setExternalUrl] = useState(null);
  useEffect(() => {
    const handleMessage = ({data}) =>
      data?.externalUrl && setExternalUrl(data.externalUrl);
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, []);
  return (
    externalUrl && (
      <p>
        A phone would now open <strong>{externalUrl}</strong>
      </p>
    )
  );
}

export function DevPanel() {
  return (
    <>
      <h1>Preen preview</h1>
      <h2>Test logins</h2>
      <TestLogins />
      <h2>Phone</h2>
      <DeviceSwitches />
      <LastExternalUrl />
      <h2>Latest codes and messages</h2>
      <LatestMessages />
    </>
  );
}
