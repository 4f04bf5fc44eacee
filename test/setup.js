import {notifyManager, onlineManager} from '@tanstack/react-query';
import {act, configure} from '@testing-library/react-native';

import {TEST_LOCALE} from './testLocale';
import {deviceStorage} from '../src/api/deviceStorage';
import {setLocale} from '../src/format/locale';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

configure({asyncUtilTimeout: 10_000});
notifyManager.setNotifyFunction(notify => act(notify));

beforeEach(async () => {
  setLocale(TEST_LOCALE);
  onlineManager.setOnline(true);
  await deviceStorage.clear();
});
