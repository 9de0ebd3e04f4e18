import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import { AppError } from '../utils/AppError';
import { isSameOrigin } from '../utils/webUrls';

// The library matches this list by prefix and opens every rejected URL in another app.
const ORIGIN_WHITELIST = ['*'];

/** Shows the partner's room at the validated `url`, and no top-level page of any other origin. */
export function RoomView({ url, label, onLoad, onError }) {
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) return null;

  // A new WebView or frame starts at about:blank, which has no content of its own.
  const isRoomUrl = (pageUrl) => pageUrl === 'about:blank' || isSameOrigin(pageUrl, url);

  // iOS also asks about subframes, in which the room may embed its video provider. Android loads
  // those without asking, and omits `isTopFrame`.
  const shouldStartLoad = (request) => request.isTopFrame === false || isRoomUrl(request.url);

  function closeRoom(message) {
    setHasFailed(true);
    onError(new AppError('call_interrupted', message));
  }

  // Android allows a navigation that JavaScript has not answered within 250 ms, and then grants
  // the camera and the microphone to whichever origin asks.
  function checkNavigation(navigation) {
    if (!isRoomUrl(navigation.url)) closeRoom('The WebView left the origin of the room');
  }

  return (
    <WebView
      source={{ uri: url }}
      aria-label={label}
      style={styles.webView}
      originWhitelist={ORIGIN_WHITELIST}
      onShouldStartLoadWithRequest={shouldStartLoad}
      onNavigationStateChange={checkNavigation}
      // Without a handler, Android loads a new window's URL in a hidden, unrestricted WebView.
      onOpenWindow={() => {}}
      allowsInlineMediaPlayback
      mediaPlaybackRequiresUserAction={false}
      mediaCapturePermissionGrantType="grantIfSameHostElsePrompt"
      allowsLinkPreview={false}
      incognito
      onLoad={() => onLoad()}
      onError={({ nativeEvent }) => closeRoom(`The room failed with code=${nativeEvent.code}`)}
      onHttpError={({ nativeEvent }) =>
        closeRoom(`The room answered with statusCode=${nativeEvent.statusCode}`)
      }
      onRenderProcessGone={() => closeRoom('The WebView render process ended')}
      onContentProcessDidTerminate={() => closeRoom('The WebView content process ended')}
    />
  );
}

const styles = StyleSheet.create({ webView: { backgroundColor: 'transparent' } });
