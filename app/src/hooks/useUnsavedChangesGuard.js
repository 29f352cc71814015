import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useDiscardConfirmation } from './useDiscardConfirmation';

/** Asks before any way of leaving: a button, Android back, iOS swipe-back or another list row. */
export function useUnsavedChangesGuard(hasUnsavedChanges, onDiscard) {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (!(await confirmDiscard())) return;
    onDiscard?.();
    navigation.dispatch(data.action);
  });
}
