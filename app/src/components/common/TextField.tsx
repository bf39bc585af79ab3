import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import type { FieldBinding } from '../../hooks/useForm';
import { useStrings } from '../../i18n/useStrings';
import { useColors, useThemeName } from '../../theme/theme';
import { SPACING, TEXT_VARIANTS } from '../../theme/tokens';
import { IconButton } from './Button';
import { Field, useFieldStyles, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';

const INPUT_KINDS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false, autoComplete: 'email' },
  phone: { inputMode: 'tel' },
  integer: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
  search: { inputMode: 'text', enterKeyHint: 'search', autoCapitalize: 'none', autoCorrect: false },
  password: { autoCapitalize: 'none', autoCorrect: false, autoComplete: 'current-password' },
  newPassword: { autoCapitalize: 'none', autoCorrect: false, autoComplete: 'new-password' },
} satisfies Record<string, TextInputProps>;

export interface TextFieldProps
  extends
    FieldProps,
    FieldBinding<string>,
    Pick<TextInputProps, 'placeholder' | 'autoFocus' | 'maxLength' | 'editable' | 'secureTextEntry'> {
  /** Sets the keypad, capitalisation and autofill. */
  kind?: keyof typeof INPUT_KINDS;
  icon?: IconName;
  /** Makes the field multiline, and this many lines tall. */
  lineCount?: number;
  /** An `IconButton` at the end of the field. */
  button?: ReactNode;
  /** Called on the keyboard's return key. */
  onSubmit?: () => unknown;
  ref?: Ref<TextInput>;
}

export function TextField(props: TextFieldProps) {
  const {
    label,
    hidesLabel,
    optional,
    hint,
    error,
    grow,
    onChange,
    kind = 'text',
    icon,
    lineCount,
    button,
    onSubmit,
    ...inputProps
  } = props;
  const styles = useFieldStyles();
  const colors = useColors();
  const themeName = useThemeName();
  const [isFocused, setIsFocused] = useState(false);
  const multilineStyle = lineCount !== undefined && [
    styles.multiline,
    { minHeight: lineCount * TEXT_VARIANTS.body.lineHeight + SPACING.xxl },
  ];
  return (
    <Field {...{ label, hidesLabel, optional, hint, error, grow }}>
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          Boolean(button) && styles.withButton,
        ]}
      >
        {icon && <Icon name={icon} />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          onChangeText={onChange}
          onSubmitEditing={onSubmit && (() => void onSubmit())}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          multiline={lineCount !== undefined}
          // iOS keeps the caret above the keyboard only in a field that does not scroll by itself.
          scrollEnabled={false}
          placeholderTextColor={colors.softText}
          keyboardAppearance={themeName}
          style={[styles.input, styles.withoutOutline, multilineStyle]}
          {...INPUT_KINDS[kind]}
          {...inputProps}
        />
        {button}
      </View>
    </Field>
  );
}

export function PasswordField({ kind = 'password', ...props }: TextFieldProps) {
  const t = useStrings('common');
  const [isRevealed, setIsRevealed] = useState(false);
  const revealButton = (
    <IconButton
      icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
      label={t(isRevealed ? 'hidePassword' : 'showPassword')}
      onPress={() => setIsRevealed(!isRevealed)}
    />
  );
  return (
    <TextField kind={kind} icon="lock-closed-outline" secureTextEntry={!isRevealed} button={revealButton} {...props} />
  );
}

/** `label` is also the placeholder. */
export function SearchField(props: TextFieldProps) {
  const t = useStrings('common');
  const clearButton = props.value !== '' && (
    <IconButton icon="close" label={t('clearSearch')} onPress={() => props.onChange('')} />
  );
  return <TextField kind="search" icon="search" hidesLabel placeholder={props.label} button={clearButton} {...props} />;
}
