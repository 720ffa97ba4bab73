import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { createThemedStyles } from '@hooks/useTheme';
import { answerDialog, useDialogStore } from '@store/dialogStore';
import { RADIUS, SPACING } from '@theme/tokens';

import { Button } from './Button';
import { Card } from './Card';
import { Text } from './Text';

/** Shows the dialog of the dialog store. The app mounts it once. */
export function DialogHost(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const dialog = useDialogStore((state) => state.dialog);
  if (!dialog) return null;
  const cancelDialog = (): void => answerDialog();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onShow={() => Keyboard.dismiss()}
      onRequestClose={cancelDialog}
    >
      <View style={styles.backdrop}>
        <Pressable aria-hidden onPress={cancelDialog} style={StyleSheet.absoluteFill} />
        <Card role="alertdialog" aria-label={dialog.title} isPadded={false} style={styles.dialog}>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <Text role="heading" variant="heading">
              {dialog.title}
            </Text>
            <Text color="textMuted" style={styles.message}>
              {dialog.message}
            </Text>
            {dialog.choices.map(({ label, variant }, index) => (
              <Button
                key={label}
                testID={`dialog-choice-${index}`}
                label={label}
                variant={variant}
                onPress={() => answerDialog(index)}
              />
            ))}
            <Button
              testID="dialog-cancel"
              variant="secondary"
              label={t(dialog.choices.length > 0 ? 'common.cancel' : 'common.ok')}
              onPress={cancelDialog}
            />
          </ScrollView>
        </Card>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
    backgroundColor: colors.scrim,
  },
  dialog: { width: '100%', maxWidth: 360, maxHeight: '90%', borderRadius: RADIUS.sheet },
  content: { gap: SPACING.sm, padding: SPACING.xl },
  message: { marginBottom: SPACING.md },
}));
