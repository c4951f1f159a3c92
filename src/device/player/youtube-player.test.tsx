import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import type { PlayerControls } from '@/lib/adapters/player';

import { YouTubePlayer } from './youtube-player';

const mockInjectJavaScript = jest.fn();

jest.mock('expo-constants', () => ({
  expoConfig: { ios: { bundleIdentifier: 'school.app' }, android: { package: 'school.app' } },
}));
// The real bridge runs over a web view that loads nothing.
jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return {
    WebView: function WebView({ ref, ...props }: any) {
      useImperativeHandle(ref, () => ({ injectJavaScript: mockInjectJavaScript }));
      return <View testID="web-view" {...props} />;
    },
  };
});

function postMessage(message: object) {
  fireEvent(screen.getByTestId('web-view'), 'message', {
    nativeEvent: { data: JSON.stringify(message) },
  });
}

function renderPlayer() {
  const controls = createRef<PlayerControls>();
  const onStatusChange = jest.fn();
  render(<YouTubePlayer source="aB3_dE6-hI9" ref={controls} onStatusChange={onStatusChange} />);
  return { controls, getStatus: () => onStatusChange.mock.lastCall[0] };
}

beforeEach(() => mockInjectJavaScript.mockClear());

test("loads inline HTML under the application's origin", () => {
  renderPlayer();
  expect(screen.getByTestId('web-view').props.source).toEqual({
    baseUrl: 'https://school.app/',
    html: expect.stringContaining('aB3_dE6-hI9'),
  });
});

test('reports the position and duration of a playing video', () => {
  const { getStatus } = renderPlayer();
  postMessage({ type: 'ready', playerInfo: { duration: 342 } });
  postMessage({ type: 'stateChange', state: 1 });
  postMessage({ type: 'progress', progress: { currentTime: 12, duration: 342 } });
  expect(getStatus()).toMatchObject({
    isLoading: false,
    isPlaying: true,
    positionSec: 12,
    durationSec: 342,
  });
});

test('passes a seek to the page', () => {
  const { controls } = renderPlayer();
  postMessage({ type: 'ready', playerInfo: { duration: 342 } });
  controls.current?.seekTo(120);
  expect(mockInjectJavaScript).toHaveBeenLastCalledWith(expect.stringMatching(/seekTo[^]*120/));
});

test.each([
  [100, 'notFound'],
  [101, 'embeddingDisabled'],
  [150, 'embeddingDisabled'],
  [152, 'embeddingDisabled'],
  [153, 'embeddingDisabled'],
  [5, 'unplayable'],
])('reports error %i as %s', (code, expected) => {
  const { getStatus } = renderPlayer();
  postMessage({ type: 'error', error: { code } });
  expect(getStatus().failure).toBe(expected);
});

test('asks for a tap until a blocked video plays', () => {
  const { getStatus } = renderPlayer();
  postMessage({ type: 'autoplayBlocked' });
  expect(getStatus().needsTap).toBe(true);
  postMessage({ type: 'stateChange', state: 1 });
  expect(getStatus().needsTap).toBe(false);
});
