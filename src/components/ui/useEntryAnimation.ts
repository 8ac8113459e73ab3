import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';

const ENTRY_DURATION_MS = 200;

/** Returns a value that eases from 0 to 1 when the component mounts. */
export function useEntryAnimation(): Animated.Value {
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: ENTRY_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [progress]);
  return progress;
}
