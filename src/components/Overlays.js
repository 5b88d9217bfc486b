/**
 * Draws sheets above the whole app. React Native's Modal is not used because iOS presents only one
 * at a time from a screen, and sheets here follow and cover each other.
 */
import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { createContext, useCallback, useContext, useId, useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const SetOverlayContext = createContext(null);

/** Everything below the top layer is out of reach of screen readers and the keyboard. */
function Layer({ isCovered, children }) {
  return (
    <View
      collapsable={false}
      aria-hidden={isCovered}
      inert={isCovered}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </View>
  );
}

export function OverlayProvider({ children }) {
  const [overlays, setOverlays] = useState(() => new Map());

  const setOverlay = useCallback((id, element) => {
    setOverlays((current) => {
      const next = new Map(current);
      if (element) next.set(id, element);
      else next.delete(id);
      return next;
    });
  }, []);

  return (
    <SetOverlayContext value={setOverlay}>
      <Layer isCovered={overlays.size > 0}>{children}</Layer>
      {[...overlays].map(([id, element], index) => (
        <Layer key={id} isCovered={index < overlays.size - 1}>
          {element}
        </Layer>
      ))}
    </SetOverlayContext>
  );
}

/** Renders `children` in a layer of their own. They keep the screen's navigation, but no other local context. */
export function Overlay({ children }) {
  const id = useId();
  const setOverlay = useContext(SetOverlayContext);
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);

  useLayoutEffect(() => {
    setOverlay(
      id,
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>{children}</NavigationRouteContext>
      </NavigationContext>,
    );
  }, [children, id, navigation, route, setOverlay]);

  useLayoutEffect(() => () => setOverlay(id, null), [id, setOverlay]);

  return null;
}
