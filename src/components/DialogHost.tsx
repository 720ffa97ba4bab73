import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useBackHandler } from '@hooks/useBackHandler';
import { createThemedStyles } from '@hooks/useTheme';
import { answerDialog, useDialogStore, type Dialog } from '@store/dialogStore';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING, TRANSITION_DURATION_MS } from '@theme/tokens';

import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Card } from './Card';
import { CompactFontScale } from './fontScale';
import { useHasSideBars } from './map/viewerLayout';
import { Text } from './Text';

/**
 * Shows the dialog of the dialog store. The app mounts it once. It is not a `Modal`, because iOS
 * never presents one that is requested while a system picker is still closing.
 */
export function DialogHost(): ReactElement | null {
  const dialog = useDialogStore((state) => state.dialog);
  return dialog ? <DialogPanel dialog={dialog} /> : null;
}

function DialogPanel({ dialog }: { dialog: Dialog }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useHasSideBars();
  const ButtonLayout = isWide ? ButtonRow : CompactFontScale;
  const cancelDialog = (): void => answerDialog();
  useBackHandler(true, cancelDialog);
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Animated.View
      entering={FadeIn.duration(TRANSITION_DURATION_MS)}
      accessibilityViewIsModal
      onAccessibilityEscape={cancelDialog}
      style={styles.backdrop}
    >
      <Pressable aria-hidden onPress={cancelDialog} style={StyleSheet.absoluteFill} />
      <Card
        role="alertdialog"
        aria-label={dialog.title}
        isPadded={false}
        style={[styles.dialog, isWide && styles.wideDialog]}
      >
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.text}
        >
          <Text role="heading" aria-live="polite" variant="heading">
            {dialog.title}
          </Text>
          <Text color="textMuted">{dialog.message}</Text>
        </ScrollView>
        <View style={styles.buttons}>
          <ButtonLayout>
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
          </ButtonLayout>
        </View>
      </Card>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, floatingShadow }) => ({
  backdrop: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 360,
    maxHeight: '90%',
    borderRadius: RADIUS.sheet,
    boxShadow: floatingShadow,
  },
  wideDialog: { maxWidth: MAX_CONTENT_WIDTH },
  text: { gap: SPACING.sm, paddingHorizontal: SPACING.xl, paddingTop: SPACING.xl },
  buttons: { gap: SPACING.sm, padding: SPACING.xl, paddingTop: SPACING.lg },
}));
