import {render} from '@testing-library/react-native';
import Video from 'react-native-video';

import {NativeVideo} from './NativeVideo';

jest.mock('react-native-video', () => jest.fn(() => null));

const uri = 'https://api.preen.example/video.mp4';

function getLibraryProps(props) {
  render(<NativeVideo uri={uri} {...props} />);
  return Video.mock.lastCall[0];
}

it('passes the source and isPaused to a looping player', () => {
  expect(getLibraryProps({isPaused: true})).toMatchObject({
    source: {uri},
    paused: true,
    repeat: true,
  });
});

it("leaves other apps' audio playing while muted", () => {
  expect(getLibraryProps({isMuted: true})).toMatchObject({
    muted: true,
    disableFocus: true,
  });
});

it('takes the audio focus and overrides the silent switch when unmuted', () => {
  expect(getLibraryProps({isMuted: false})).toMatchObject({
    muted: false,
    disableFocus: false,
    ignoreSilentSwitch: 'ignore',
  });
});

it.each([
  ['onReadyForDisplay', 'onReady'],
  ['onError', 'onError'],
])("reports the library's %s as %s", (eventName, propName) => {
  const listener = jest.fn();

  getLibraryProps({[propName]: listener})[eventName]();

  expect(listener).toHaveBeenCalledTimes(1);
});
