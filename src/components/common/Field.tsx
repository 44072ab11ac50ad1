import { useEffect, useState, type ReactNode, type Ref } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { AccessibilityInfo, TextInput, View, type TextInputProps } from 'react-native';
import { usePalette } from '../theme/Theme';
import { IconButton } from './Button';
import { Icon, type IconName } from './Icon';
import { MAX_FONT_SCALE, Text } from './Text';

export const FieldError = ({ message }: { message?: string }) => {
  // VoiceOver and TalkBack do not announce a view for its `alert` role.
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <View role="alert" className="flex-row gap-1">
      <Icon name="alert-circle-outline" size={17} tone="danger" />
      <Text variant="caption" tone="danger" className="flex-1">
        {message}
      </Text>
    </View>
  );
};

interface FieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  /** Without it, the placeholder names the field. */
  label?: string;
  hint?: string;
  error?: string;
  icon?: IconName;
  /** Inside the box, after the text: a unit or a button. */
  trailing?: ReactNode;
}

export const Field = ({
  label,
  hint,
  error,
  icon,
  trailing,
  className = '',
  ...props
}: FieldProps) => {
  const [focused, setFocused] = useState(false);
  const calm = focused ? 'border-primary' : 'border-edge';
  return (
    <View className={`gap-1 ${className}`}>
      {!!label && <Text variant="label">{label}</Text>}
      <View
        className={`flex-row items-center gap-2 rounded-lg border bg-card px-3 ${error ? 'border-danger' : calm}`}>
        {icon && <Icon name={icon} tone="muted" />}
        <TextInput
          aria-label={label ?? props.placeholder}
          placeholderTextColor={usePalette().muted}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          textAlignVertical={props.multiline ? 'top' : 'center'}
          {...props}
          className={`min-w-0 flex-1 px-0 font-regular text-[1rem] text-ink web:outline-none ${props.multiline ? 'min-h-20 py-3' : 'min-h-12 py-0'}`}
          onFocus={event => {
            setFocused(true);
            props.onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            props.onBlur?.(event);
          }}
        />
        {trailing}
      </View>
      <FieldError message={error} />
      {!!hint && !error && (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      )}
    </View>
  );
};

interface FormFieldProps<Values extends FieldValues, Output> extends FieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** A field of a react-hook-form form. */
export const FormField = <Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Output>) => {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <Field
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
};

type SearchFieldProps = Required<Pick<FieldProps, 'placeholder' | 'value' | 'onChangeText'>>;

export const SearchField = (props: SearchFieldProps) => (
  <Field
    icon="magnify"
    autoCorrect={false}
    enterKeyHint="search"
    trailing={
      !!props.value && (
        <IconButton
          icon="close-circle-outline"
          label="Clear search"
          className="-mr-3"
          onPress={() => props.onChangeText('')}
        />
      )
    }
    {...props}
  />
);
