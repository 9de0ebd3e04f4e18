import { fireEvent, render, screen } from '@testing-library/react-native';

import { RoomView } from './RoomView';

jest.mock('react-native-webview', () => ({ WebView: require('react-native').View }));

const ROOM_URL = 'https://rooms.partner.test/r/token';

function renderRoom() {
  const onError = jest.fn();
  render(<RoomView url={ROOM_URL} label="Room" onLoad={jest.fn()} onError={onError} />);
  return { webView: screen.getByLabelText('Room'), onError };
}

it('configures the WebView for an inline video call', () => {
  expect(renderRoom().webView.props).toMatchObject({
    source: { uri: ROOM_URL },
    allowsInlineMediaPlayback: true,
    mediaPlaybackRequiresUserAction: false,
    mediaCapturePermissionGrantType: 'grantIfSameHostElsePrompt',
  });
});

it('lets the library open no rejected URL in another app', () => {
  expect(renderRoom().webView.props.originWhitelist).toEqual(['*']);
});

it.each([
  ROOM_URL,
  'https://rooms.partner.test/feedback?step=1',
  'https://ROOMS.partner.test:443/r/token',
  'about:blank',
])('allows a navigation to %s', (url) => {
  expect(renderRoom().webView.props.onShouldStartLoadWithRequest({ url })).toBe(true);
});

it.each([
  'https://other.test/',
  'https://rooms.partner.test.other.test/',
  'https://rooms.partner.test@other.test/',
  'https://other.test\\@rooms.partner.test/',
  'https://eu.rooms.partner.test/',
  'https://rooms.partner.test:8443/',
  'http://rooms.partner.test/r/token',
  'intent://rooms.partner.test/#Intent;end',
  'data:text/html,page',
  'not a URL',
])('refuses a navigation to %s', (url) => {
  expect(renderRoom().webView.props.onShouldStartLoadWithRequest({ url })).toBe(false);
});

it.each([
  [false, true],
  [true, false],
])('answers another origin with isTopFrame=%s with %s', (isTopFrame, isAllowed) => {
  const request = { url: 'https://video.provider.test/embed', isTopFrame };

  expect(renderRoom().webView.props.onShouldStartLoadWithRequest(request)).toBe(isAllowed);
});

it('closes the room when an unanswered navigation reaches another origin', () => {
  const { webView, onError } = renderRoom();

  fireEvent(webView, 'navigationStateChange', { url: 'https://other.test/' });

  expect(screen.queryByLabelText('Room')).toBeNull();
  expect(onError).toHaveBeenCalledTimes(1);
});

it('keeps the room open after a navigation within its origin', () => {
  const { webView, onError } = renderRoom();

  fireEvent(webView, 'navigationStateChange', { url: 'https://rooms.partner.test/feedback' });

  expect(onError).not.toHaveBeenCalled();
});

it.each(['error', 'httpError', 'renderProcessGone', 'contentProcessDidTerminate'])(
  'reports the %s event as an interrupted call',
  (eventName) => {
    const { webView, onError } = renderRoom();

    fireEvent(webView, eventName, { nativeEvent: {} });

    expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'call_interrupted' }));
  },
);
