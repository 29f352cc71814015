import { useServices } from '../contexts/ServicesContext';

/** Returns a press handler that gives the selection haptic and then calls `onSelect`. */
export function useSelectionHandler(onSelect) {
  const { haptics } = useServices();
  return () => {
    haptics.signalSelection();
    onSelect();
  };
}
