/** Jest applies this mock to every test file. The real module needs native code at import. */
import { useImperativeHandle } from 'react';
import { View } from 'react-native';

export function WebView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ injectJavaScript() {} }));
  return <View testID="web-view" {...props} />;
}
