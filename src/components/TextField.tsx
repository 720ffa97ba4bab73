import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { createThemedStyles, useTheme } from '@hooks/useTheme';
import { useTypedText } from '@hooks/useTypedText';
import { CONTROL_HEIGHT, RADIUS, SPACING, TYPOGRAPHY } from '@theme/tokens';

import { MAX_FONT_SCALE } from './fontScale';
import { Icon, type IconName } from './Icon';
import { SheetPhaseContext } from './SheetPhaseContext';
import { Text } from './Text';

interface TextFieldProps extends TextInputProps {
  label: string;
  /** Leaves the label to screen readers, for a field whose purpose is obvious. */
  isLabelHidden?: boolean;
  error?: string;
  icon?: IconName;
  trailing?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  icon,
  trailing,
  value,
  autoFocus,
  onChangeText,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [text, recordEdit] = useTypedText(value);
  const inputRef = useRef<{ focus(): void } | null>(undefined);
  const sheetPhase = use(SheetPhaseContext);
  const Input = sheetPhase ? BottomSheetTextInput : TextInput;

  // The keyboard waits for the sheet to stop moving, so that the sheet ends up above it.
  useEffect(() => {
    if (autoFocus && sheetPhase === 'open') inputRef.current?.focus();
  }, [autoFocus, sheetPhase]);

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text variant="section" color="textMuted" aria-hidden>
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          !trailing && styles.textOnlyBox,
          inputProps.multiline && styles.multilineBox,
          isFocused && styles.focusedBox,
          Boolean(error) && styles.invalidBox,
        ]}
      >
        {icon && <Icon name={icon} color="textMuted" />}
        <Input
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          cursorColor={colors.primary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          {...inputProps}
          ref={(input: typeof inputRef.current) => {
            inputRef.current = input;
          }}
          autoFocus={autoFocus && !sheetPhase}
          value={text}
          onChangeText={(nextText) => {
            recordEdit(nextText);
            onChangeText?.(nextText);
          }}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multilineInput, style]}
        />
        {trailing}
      </View>
      {error ? (
        <Text role="alert" aria-live="polite" variant="caption" color="danger">
          {error}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: SPACING.sm },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.button,
    backgroundColor: colors.surface,
  },
  textOnlyBox: { paddingRight: SPACING.lg },
  multilineBox: { paddingVertical: SPACING.md },
  focusedBox: { borderColor: colors.primary },
  invalidBox: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 0,
    fontSize: TYPOGRAPHY.row.fontSize,
    color: colors.text,
  },
  multilineInput: {
    minHeight: 88,
    maxHeight: 176,
    paddingVertical: 0,
    textAlignVertical: 'top',
  },
}));
