// Plays nothing. A test finds it as "player", sends its events, and reads `props.seeks`.
import { type Ref, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

export default function Video({ ref, ...props }: { ref: Ref<object> }) {
  const [seeks] = useState<number[]>([]);
  useImperativeHandle(ref, () => ({ seek: (seconds: number) => seeks.push(seconds) }));
  return <View testID="player" {...props} {...{ seeks }} />;
}
