import { Picker } from '@react-native-picker/picker';
import { type ReactNode, useState } from 'react';
import { Platform, View } from 'react-native';

import { createStylesHook, metrics, typography, useTheme } from '@app/theme';

import type { Choice } from '../ChoiceRow';
import { Icon } from '../Icon';
import { Row, RowBody } from '../Row';
import { Text } from '../Text';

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
  const styles = useStyles();
  const [isWheelVisible, setIsWheelVisible] = useState(false);
  const pickerProps = {
    accessibilityLabel: label,
    selectedValue: value,
    onValueChange: (selectedValue: Value) => onChange(selectedValue),
    children: choices.map(choice => (
      <Picker.Item key={choice.value} {...choice} style={typography.form} />
    )),
  };

  if (Platform.OS === 'ios') {
    return (
      <View>
        <Row
          variant="form"
          title={label}
          value={choices.find(choice => choice.value === value)?.label}
          trailing={<Icon name="unfold-more-horizontal" size={18} />}
          aria-expanded={isWheelVisible}
          onPress={() => setIsWheelVisible(!isWheelVisible)}
        />
        {isWheelVisible && <Picker {...pickerProps} itemStyle={styles.wheel} />}
      </View>
    );
  }
  return (
    <RowBody style={styles.row}>
      <Text aria-hidden variant="caption" weight="500" color="secondaryText">
        {label}
      </Text>
      <Picker
        {...pickerProps}
        mode="dropdown"
        dropdownIconColor={colors.secondaryText}
        style={styles.dropDown}
      />
    </RowBody>
  );
}

/** The padding that Android's drop-down has on each side of its text. */
const DROP_DOWN_PADDING = 16;

const useStyles = createStylesHook(colors => ({
  wheel: { color: colors.text },
  row: {
    flexDirection: 'column',
    alignItems: 'stretch',
    gap: 0,
    paddingTop: 8,
  },
  // The negative margins align the text with the label, and put the label inside the touch target.
  dropDown: {
    ...typography.form,
    minHeight: metrics.rowHeight,
    marginTop: -12,
    marginBottom: -4,
    marginLeft: -DROP_DOWN_PADDING,
    padding: 12,
    borderWidth: 0,
    color: colors.text,
    backgroundColor: 'transparent',
  },
}));
