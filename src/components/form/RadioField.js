import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { joinLabel } from '../../i18n/format';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/tokens';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** A vertical radio group of `options` (`{ value, label, description, isDisabled }`). */
export function RadioField({ control, name, options }) {
  const { field } = useController({ control, name });
  return (
    <View role="radiogroup">
      {options.map(({ value, label, description, isDisabled }) => {
        const isSelected = value === field.value;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-label={joinLabel([label, description])}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => field.onChange(value)}
            style={[layout.row, styles.option]}
          >
            <Icon
              name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
              tone={isSelected ? 'primary' : 'muted'}
              size="lg"
              style={isDisabled && styles.disabledIcon}
            />
            <View style={layout.fill}>
              <Text variant="titleSmall" tone={isDisabled ? 'muted' : 'default'}>
                {label}
              </Text>
              <Text tone="muted">{description}</Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  disabledIcon: { opacity: 0.3 },
  option: { paddingVertical: spacing.sm },
});
