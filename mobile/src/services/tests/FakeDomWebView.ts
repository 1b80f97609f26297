import { act } from '@testing-library/react-native';
import { DOM_READY, NATIVE_ACTION } from 'expo/src/dom/injection';
import { Component } from 'react';
import { Platform } from 'react-native';
import { runInNewContext } from 'node:vm';

interface DomWebViewProps {
  onMessage(event: { nativeEvent: { data: string } }): Promise<void> | void;
  onContentProcessDidTerminate(): void;
  onRenderProcessGone(): void;
}

/** Replaces the native view of @expo/dom-webview, and speaks Expo's message protocol as its page. */
export class FakeDomWebView extends Component<DomWebViewProps> {
  static mountedView: FakeDomWebView | null = null;
  /** The serializable props that the page has received. */
  pageProps: Record<string, unknown> = {};
  private actionResult: unknown;

  override componentDidMount() {
    FakeDomWebView.mountedView = this;
    void this.postMessage(DOM_READY, null);
  }

  override componentWillUnmount() {
    FakeDomWebView.mountedView = null;
  }

  injectJavaScript(script: string) {
    runInNewContext(script, {
      CustomEvent: function (_type: string, options: object) {
        return options;
      },
      window: {
        dispatchEvent: ({ detail: { type, data } }) => {
          if (type === '$$props') this.pageProps = data.props;
          else this.actionResult = data.result;
        },
      },
    });
  }

  async callAction(actionId: string, ...args: unknown[]) {
    await act(async () => this.postMessage(NATIVE_ACTION, { uid: actionId, actionId, args }));
    return this.actionResult;
  }

  async killProcess() {
    const { onContentProcessDidTerminate, onRenderProcessGone } = this.props;
    await act(async () =>
      Platform.OS === 'ios' ? onContentProcessDidTerminate() : onRenderProcessGone(),
    );
  }

  override render() {
    return null;
  }

  private postMessage(type: string, data: unknown) {
    return this.props.onMessage({ nativeEvent: { data: JSON.stringify({ type, data }) } });
  }
}

export function getWebView() {
  if (!FakeDomWebView.mountedView) throw new Error('No WebView is mounted');
  return FakeDomWebView.mountedView;
}
