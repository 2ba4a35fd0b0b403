import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../global/theme.js';
import { BottomPanel } from './BottomPanel.js';
import { Button } from './Button.js';
import { ButtonRow } from './ButtonRow.js';
import { FieldError } from './FieldError.js';
import { Text } from './Text.js';
import { useIsWide } from './useIsWide.js';

/**
 * Asks before an action that cannot be undone. `error` is the message of a failed attempt.
 * `children` are warnings. The buttons scroll with them, so that none is confirmed unseen.
 */
export function ConfirmPanel({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isPending = false,
  error,
  onConfirm,
  onCancel,
  children,
}) {
  const Actions = useIsWide() ? ButtonRow : Fragment;

  return (
    <BottomPanel isVisible={isVisible} title={title} onClose={onCancel}>
      {children}
      {message ? <Text color="secondaryText">{message}</Text> : null}
      <View style={styles.actions}>
        <FieldError message={error} />
        <Actions>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isPending}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel}
            variant="secondary"
            isDisabled={isPending}
            onPress={onCancel}
          />
        </Actions>
      </View>
    </BottomPanel>
  );
}

const styles = StyleSheet.create({ actions: { gap: spacing.sm, marginTop: spacing.xs } });
