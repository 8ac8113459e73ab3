import {
  createContext,
  useCallback,
  useContext,
  useId,
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';

type SetLayer = (id: string, content: ReactNode) => void;

const PortalContext = createContext<SetLayer | null>(null);

interface PortalHostProps {
  children: ReactNode;
  /** Renders the content that stays above every layer. */
  renderTopLayer: (hasLayers: boolean) => ReactNode;
}

/**
 * Stacks sheets and dialogs above the app as ordinary views. React Native's `Modal` is avoided: iOS
 * presents nothing else, not even the share sheet, while one is dismissing, and it covers toasts.
 */
export function PortalHost({ children, renderTopLayer }: PortalHostProps): ReactElement {
  const [layers, setLayers] = useState<ReadonlyMap<string, ReactNode>>(new Map());

  const setLayer = useCallback<SetLayer>((id, content) => {
    setLayers((previousLayers) => {
      const nextLayers = new Map(previousLayers);
      if (content === null) nextLayers.delete(id);
      else nextLayers.set(id, content);
      return nextLayers;
    });
  }, []);

  return (
    <PortalContext value={setLayer}>
      <View aria-hidden={layers.size > 0} collapsable={false} style={styles.app}>
        {children}
      </View>
      {[...layers].map(([id, content], index) => (
        <View
          key={id}
          aria-hidden={index < layers.size - 1}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          {content}
        </View>
      ))}
      {renderTopLayer(layers.size > 0)}
    </PortalContext>
  );
}

/**
 * Renders `children` in the `PortalHost`, where only the contexts above the host are available.
 * New props arrive one commit late, so a text input must keep its value inside `children`, as the
 * form fields do. Otherwise React Native restores the old text, which ends a Telex composition.
 */
export function Portal({ children }: { children: ReactElement }): null {
  const setLayer = useContext(PortalContext);
  const id = useId();
  if (!setLayer) throw new Error('Portal requires a PortalHost ancestor.');

  // A layout effect updates the layer in the same frame.
  useLayoutEffect(() => setLayer(id, children), [setLayer, id, children]);
  useLayoutEffect(() => () => setLayer(id, null), [setLayer, id]);
  return null;
}

const styles = StyleSheet.create({ app: { flex: 1 } });
