// Runs no page. A test finds it by its label, plays the page with `fireEvent(view, 'message', …)`, and
// reads what the app sent from `view.props.received`.
import { type Ref, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

export function WebView({ ref, ...props }: { ref: Ref<object> }) {
  const [received] = useState<unknown[]>([]);
  useImperativeHandle(ref, () => ({ postMessage: (json: string) => received.push(JSON.parse(json)) }));
  return <View {...props} {...{ received }} />;
}
