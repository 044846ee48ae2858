import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { useServices } from '@app/services';
import { createStylesHook } from '@app/theme';

import { Button, type ButtonProps } from '../Button';
import { Overlay } from '../Overlay';
import { Text } from '../Text';

export interface DialogProps {
  title: string;
  message?: string;
  confirmButton: ButtonProps;
  cancelTitle?: string;
  onCancel: () => void;
  children?: ReactNode;
}

/** A centred dialog that stays above the keyboard, open while mounted. */
export function Dialog({
  title,
  message,
  confirmButton,
  cancelTitle = 'Cancel',
  onCancel,
  children,
}: DialogProps): ReactNode {
  const styles = useStyles();
  const { haptics } = useServices();

  function handleConfirm(): void {
    if (confirmButton.variant === 'destructive') {
      haptics.playEffect('warning');
    }
    confirmButton.onPress();
  }

  return (
    <Overlay label={title} onClose={onCancel}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView
          keyboardShouldPersistTaps="always"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.centered}
        >
          <View style={styles.dialog}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {message ? (
              <Text
                variant="callout"
                color="secondaryText"
                style={styles.message}
              >
                {message}
              </Text>
            ) : null}
            {children}
            <View style={styles.buttons}>
              <Button
                title={cancelTitle}
                variant="secondary"
                onPress={onCancel}
                style={styles.button}
              />
              <Button
                {...confirmButton}
                onPress={handleConfirm}
                style={styles.button}
              />
            </View>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = createStylesHook(colors => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  centered: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 24,
    paddingVertical: 48,
  },
  dialog: {
    width: '100%',
    maxWidth: 380,
    padding: 20,
    borderRadius: 14,
    backgroundColor: colors.raisedSurface,
  },
  message: { marginTop: 8, lineHeight: 21 },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    gap: 10,
    marginTop: 20,
  },
  button: { flexGrow: 1, minWidth: 110, minHeight: 46 },
}));
