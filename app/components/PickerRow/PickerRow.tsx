import { Picker } from '@react-native-picker/picker';
import { type ReactNode, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useTheme } from '@app/theme';

import type { Choice } from '../ChoiceRow';
import { Icon } from '../Icon';
import { Row } from '../Row';

export interface PickerRowProps<Value extends string> {
  label: string;
  choices: readonly Omit<Choice<Value>, 'subtitle'>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row with the platform's picker: a wheel that unfolds under it on iOS, and a drop-down elsewhere. */
export function PickerRow<Value extends string>({
  label,
  choices,
  value,
  onChange,
}: PickerRowProps<Value>): ReactNode {
  const { colors } = useTheme();
  const [isWheelVisible, setIsWheelVisible] = useState(false);
  const hasWheel = Platform.OS === 'ios';
  const selectedLabel = choices.find(choice => choice.value === value)?.label;

  return (
    <View>
      <View aria-hidden={!hasWheel}>
        <Row
          variant="form"
          title={label}
          value={selectedLabel}
          trailing={<Icon name="unfold-more-horizontal" size={18} />}
          aria-expanded={isWheelVisible}
          onPress={
            hasWheel ? () => setIsWheelVisible(!isWheelVisible) : undefined
          }
        />
      </View>
      {(!hasWheel || isWheelVisible) && (
        <Picker
          accessibilityLabel={label}
          mode="dropdown"
          selectedValue={value}
          onValueChange={selectedValue => onChange(selectedValue)}
          itemStyle={{ color: colors.text }}
          style={!hasWheel && styles.dropDown}
        >
          {choices.map(choice => (
            <Picker.Item
              key={choice.value}
              label={choice.label}
              value={choice.value}
            />
          ))}
        </Picker>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The drop-down takes the row's touches, and the row shows its value.
  dropDown: {
    ...StyleSheet.absoluteFill,
    width: '100%',
    height: '100%',
    // TalkBack skips a view whose opacity is 0.
    opacity: 0.01,
    color: 'transparent',
  },
});
