import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';

/**
 * Intercepts every way out of a screen, including Android's back button, while `hasUnsavedChanges`
 * is true. Returns the props of the ConfirmPanel that asks the user.
 */
export function useDiscardGuard(hasUnsavedChanges) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  return {
    isVisible: blockedAction !== null,
    title: 'Discard your changes?',
    message: 'What you entered has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
    onCancel: () => setBlockedAction(null),
    onConfirm() {
      setBlockedAction(null);
      navigation.dispatch(blockedAction);
    },
  };
}
