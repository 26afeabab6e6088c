import {
  createContext,
  useContext,
  useId,
  useLayoutEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import {StyleSheet, View} from 'react-native';

type OverlayRegistry = {
  setOverlay: (id: string, content: ReactNode) => void;
  removeOverlay: (id: string) => void;
};

type Props = {
  /** Called on mount, when the first overlay opens and when the last one closes. */
  onHasOverlayChange?: (hasOverlay: boolean) => void;
  children: ReactNode;
};

const OverlayContext = createContext<OverlayRegistry | null>(null);

/**
 * Draws the `Overlay`s of its descendants above `children`, the latest on top.
 * Sheets and dialogs use this instead of `Modal`, because iOS presents one
 * modal per view controller and drops a presentation during a dismissal.
 */
export function OverlayHost({onHasOverlayChange, children}: Props) {
  const [overlays, setOverlays] = useState(new Map<string, ReactNode>());
  const registry = useMemo<OverlayRegistry>(
    () => ({
      setOverlay: (id, content) =>
        setOverlays(current => new Map(current).set(id, content)),
      removeOverlay: id =>
        setOverlays(
          current => new Map([...current].filter(([key]) => key !== id)),
        ),
    }),
    [],
  );
  const hasOverlay = overlays.size > 0;

  useLayoutEffect(() => {
    onHasOverlayChange?.(hasOverlay);
  }, [onHasOverlayChange, hasOverlay]);

  return (
    <OverlayContext value={registry}>
      <View aria-hidden={hasOverlay} collapsable={false} style={styles.content}>
        {children}
      </View>
      {[...overlays].map(([id, content], index) => (
        <View
          key={id}
          aria-hidden={index < overlays.size - 1}
          collapsable={false}
          style={StyleSheet.absoluteFill}>
          {content}
        </View>
      ))}
    </OverlayContext>
  );
}

/** Renders `children` in the nearest `OverlayHost`. They see the host's React contexts, not the caller's. */
export function Overlay({children}: {children: ReactNode}) {
  const registry = useContext(OverlayContext);
  const id = useId();
  if (!registry) {
    throw new Error('Overlay must be rendered inside an OverlayHost.');
  }
  // A layout effect updates a controlled input before paint, which keeps its cursor position.
  useLayoutEffect(
    () => registry.setOverlay(id, children),
    [registry, id, children],
  );
  useLayoutEffect(() => () => registry.removeOverlay(id), [registry, id]);
  return null;
}

const styles = StyleSheet.create({content: {flex: 1}});
