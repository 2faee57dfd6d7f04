import {useRef} from 'react';
import {View} from 'react-native';
import {WebView} from 'react-native-webview';
import type {HostedPageProps} from '../views';
import {mayFollow, returnAt} from './paymentAddresses';

// The library hands any address outside this list to other apps. With all of
// them listed, `mayFollow` has the last word.
const EVERY_ORIGIN = ['*'];

// The screen explains a failure itself, in the payer's language.
const blank = () => <View />;

export function HostedPage({
  url,
  label,
  onLoad,
  onError,
  onReturn,
}: HostedPageProps) {
  const hasReturned = useRef(false);

  function noticeReturn(address: string) {
    const outcome = returnAt(url, address);
    if (outcome && !hasReturned.current) {
      hasReturned.current = true;
      onReturn(outcome);
    }
  }

  return (
    <WebView
      source={{uri: url}}
      accessibilityLabel={label}
      incognito
      // On iOS this takes out the one script that the library adds by itself.
      enableApplePay
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={request => {
        noticeReturn(request.url);
        return mayFollow(url, request.url);
      }}
      // Android does not ask before it follows a posted form.
      onNavigationStateChange={page => noticeReturn(page.url)}
      onLoad={() => onLoad()}
      onError={() => onError()}
      onHttpError={({nativeEvent}) =>
        nativeEvent.statusCode >= 500 && onError()
      }
      onContentProcessDidTerminate={() => onError()}
      onRenderProcessGone={() => onError()}
      renderError={blank}
    />
  );
}
