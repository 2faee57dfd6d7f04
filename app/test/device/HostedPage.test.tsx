import {render, screen} from '@testing-library/react-native';
import {HostedPage} from '../../src/device/native/HostedPage';

jest.mock('react-native-webview', () => ({WebView: 'WebView'}));

function open(url = 'https://douz.example/pay/k3Jd') {
  const told = {onLoad: jest.fn(), onError: jest.fn(), onReturn: jest.fn()};
  render(<HostedPage url={url} label="Card payment" {...told} />);
  const webView = screen.getByLabelText('Card payment').props;
  const follows = address =>
    webView.onShouldStartLoadWithRequest({url: address});
  return {...told, webView, follows};
}

test('it opens the server’s address, with no header, script or bridge', () => {
  const {webView} = open();
  expect(webView.source).toEqual({uri: 'https://douz.example/pay/k3Jd'});
  expect(
    Object.keys(webView).filter(prop => /inject|message/i.test(prop)),
  ).toEqual([]);
});

test.each([
  ['https://processor.example/fim/est3Dgate', true],
  ['https://bank.example/3ds', true],
  ['about:blank', true],
  ['http://douz.example/pay/k3Jd', false],
  ['file:///cache/documents/R-1.pdf', false],
  ['data:text/html,hello', false],
  ['intent://scan/#Intent;end', false],
  ['douz://cards', false],
])('following %s: %s', (address, isFollowed) => {
  expect(open().follows(address)).toBe(isFollowed);
});

test('a page that began without TLS may go on without it', () => {
  const {follows} = open('http://douz.example/pay/k3Jd');
  expect(follows('http://processor.example/fim/est3Dgate')).toBe(true);
});

test.each(['ok', 'failed', 'cancelled'])(
  'the return "%s" is told once',
  outcome => {
    const {webView, follows, onReturn} = open();
    const url = `https://douz.example/pay/done/${outcome}?lang=fr`;
    follows(url);
    webView.onNavigationStateChange({url});
    expect(onReturn.mock.calls).toEqual([[outcome]]);
  },
);

test('a return after a posted form is seen without being asked about', () => {
  const {webView, onReturn} = open();
  webView.onNavigationStateChange({url: 'https://douz.example/pay/done/ok'});
  expect(onReturn).toHaveBeenCalledWith('ok');
});

test.each([
  'https://bank.example/pay/done/ok',
  'https://douz.example.bank.example/pay/done/ok',
  'https://douz.example/pay/k3Jd?next=/pay/done/ok',
])('%s is not a return', address => {
  const {follows, onReturn} = open();
  follows(address);
  expect(onReturn).not.toHaveBeenCalled();
});

test.each([
  ['onError', {}, 1],
  ['onRenderProcessGone', {}, 1],
  ['onContentProcessDidTerminate', {}, 1],
  ['onHttpError', {statusCode: 502}, 1],
  ['onHttpError', {statusCode: 404}, 0],
])('%s %j makes %i failure', (event, nativeEvent, count) => {
  const {webView, onError} = open();
  webView[event]({nativeEvent});
  expect(onError).toHaveBeenCalledTimes(count);
});
