import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStylesHook, metrics } from '@app/theme';

import { IconButton } from '../Button';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { TextInput, type TextInputProps } from '../TextInput';
import { Touchable } from '../Touchable';

interface SearchFrameProps {
  /** Also the accessibility label. */
  placeholder: string;
  /** Adds a scan button. */
  onScan?: () => void;
  style?: StyleProp<ViewStyle>;
}

export interface SearchFieldProps
  extends SearchFrameProps, Omit<TextInputProps, 'placeholder' | 'style'> {
  value: string;
  onChangeText: (value: string) => void;
}

export function SearchField({
  onScan,
  style,
  ...inputProps
}: SearchFieldProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.frame, style]}>
      <View style={styles.background} />
      <View style={styles.content}>
        <Icon name="magnify" />
        <TextInput
          role="searchbox"
          aria-label={inputProps.placeholder}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          {...inputProps}
          style={styles.input}
        />
      </View>
      {inputProps.value === '' ? (
        <ScanButton onScan={onScan} />
      ) : (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color="secondaryText"
          size={18}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

/** Looks like a `SearchField`, and opens a search screen. */
export function SearchButton({
  placeholder,
  onPress,
  onScan,
  style,
}: SearchFrameProps & { onPress: () => void }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.frame, style]}>
      <View style={styles.background} />
      <Touchable
        aria-label={placeholder}
        onPress={() => onPress()}
        style={styles.content}
      >
        <Icon name="magnify" />
        <Text
          variant="form"
          color="secondaryText"
          numberOfLines={1}
          style={styles.placeholder}
        >
          {placeholder}
        </Text>
      </Touchable>
      <ScanButton onScan={onScan} />
    </View>
  );
}

function ScanButton({ onScan }: Pick<SearchFrameProps, 'onScan'>): ReactNode {
  return (
    onScan && (
      <IconButton
        icon="qrcode-scan"
        label="Scan a code"
        color="secondaryText"
        size={19}
        onPress={onScan}
      />
    )
  );
}

const useStyles = createStylesHook(colors => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: metrics.margin,
    marginBottom: 12,
  },
  // The visible shape is shorter than the touch target.
  background: {
    position: 'absolute',
    top: 3,
    bottom: 3,
    left: 0,
    right: 0,
    borderRadius: 10,
    backgroundColor: colors.strongFill,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: metrics.touchTarget,
    paddingHorizontal: 9,
  },
  input: { flex: 1, alignSelf: 'stretch', paddingVertical: 8 },
  placeholder: { flex: 1, paddingVertical: 8 },
}));
