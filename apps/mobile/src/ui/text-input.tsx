import Search from 'lucide-react-native/icons/search';
import type { ReactNode, Ref } from 'react';
import {
  Platform,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
  View,
} from 'react-native';
import { InputFrame } from './field';
import { Icon } from './icon';
import {
  createThemedStyles,
  FONT_FAMILY,
  MIN_TOUCH_SIZE,
  radius,
  space,
  textVariants,
  useColors,
} from './theme';

export interface TextInputProps extends NativeTextInputProps {
  /** The accessible name. `Field` shows the visible one. */
  label: string;
  isInvalid?: boolean;
  ref?: Ref<NativeTextInput>;
}

export function TextInput({ label, isInvalid, style, ...props }: TextInputProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <InputFrame isInvalid={isInvalid}>
      <NativeTextInput
        aria-label={label}
        placeholderTextColor={colors.muted}
        cursorColor={colors.accent}
        {...props}
        style={[styles.input, props.multiline && styles.multiline, style]}
      />
    </InputFrame>
  );
}

export function SearchInput(props: TextInputProps): ReactNode {
  const styles = useStyles();
  return (
    <View>
      <TextInput
        placeholder={props.label}
        autoCapitalize="none"
        autoCorrect={false}
        clearButtonMode="while-editing"
        enterKeyHint="search"
        {...props}
        style={styles.search}
      />
      <View style={styles.searchIcon}>
        <Icon source={Search} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    minHeight: MIN_TOUCH_SIZE,
    padding: space.md,
    borderRadius: radius.control,
    color: colors.text,
    fontFamily: FONT_FAMILY,
    fontSize: textVariants.body.fontSize,
  },
  multiline: {
    minHeight: 2 * MIN_TOUCH_SIZE,
    textAlignVertical: 'top',
    // A native multiline input grows with its text; a textarea has to be told to.
    ...Platform.select({
      web: { fieldSizing: 'content', lineHeight: textVariants.body.lineHeight },
    }),
  },
  search: { paddingLeft: space.xxl + space.sm },
  searchIcon: {
    position: 'absolute',
    left: space.md,
    top: 0,
    bottom: 0,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
}));
