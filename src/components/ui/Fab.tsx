import { useFocusEffect } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, type ButtonProps } from './Button';
import { radius } from './theme';
import { useUiController } from './uiContext';

/** The floating main action of a tab. Pass it as the `fab` of a `Screen`. */
export function Fab({ label, onPress }: Pick<ButtonProps, 'label' | 'onPress'>): ReactElement {
  const { setIsFabVisible } = useUiController();
  useFocusEffect(
    useCallback(() => {
      setIsFabVisible(true);
      return () => setIsFabVisible(false);
    }, [setIsFabVisible]),
  );
  return <Button label={label} icon={Plus} onPress={onPress} style={styles.fab} />;
}

const styles = StyleSheet.create({
  fab: {
    paddingHorizontal: 22,
    borderRadius: radius.pill,
    boxShadow: '0 4px 14px rgba(6, 40, 44, 0.28)',
  },
});
