import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { SHIFTS } from '../../domain/rotation';
import { t } from '../../i18n';
import { layout } from '../../theme/layout';
import { radius, spacing } from '../../theme/tokens';
import { LabelledGroup } from '../form/LabelledGroup';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export function ShiftField({ control, name, label }) {
  const { field, fieldState } = useController({ control, name });
  const { shiftFill, shiftTint } = useTheme();
  return (
    <LabelledGroup label={label} error={fieldState.error}>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {SHIFTS.map((shift) => {
          const isSelected = shift === field.value;
          const shiftName = t('common.shift', { shift });
          const backgroundColor = isSelected ? shiftFill[shift] : shiftTint[shift];
          return (
            <Touchable
              key={shift}
              role="radio"
              aria-label={shiftName}
              aria-checked={isSelected}
              onPress={() => field.onChange(shift)}
              style={[layout.center, styles.option, { backgroundColor }]}
            >
              {isSelected && <Icon name="check" tone="onFill" size="sm" />}
              <Text variant="titleSmall" tone={isSelected ? 'onFill' : shift}>
                {shiftName}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </LabelledGroup>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', gap: spacing.sm },
  option: {
    flex: 1,
    flexDirection: 'row',
    gap: spacing.xs,
    minHeight: 60,
    borderRadius: radius.card,
  },
});
