import { useController, useFieldArray } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { LabelledGroup } from '../../../components/form/LabelledGroup';
import { TextField } from '../../../components/form/TextField';
import { IconButton } from '../../../components/IconButton';
import {
  getCorrectIndexAfterRemoval,
  MAX_OPTION_COUNT,
  MIN_OPTION_COUNT,
} from '../../../domain/questions';
import { t } from '../../../i18n';
import { layout } from '../../../theme/layout';
import { spacing } from '../../../theme/tokens';
import { getOptionLetter } from '../quizFormat';

export function OptionFields({ control }) {
  const { fields, append, remove } = useFieldArray({ control, name: 'options' });
  const { field: correctField, fieldState } = useController({ control, name: 'correctIndex' });

  function handleRemove(index) {
    correctField.onChange(getCorrectIndexAfterRemoval(correctField.value, index));
    remove(index);
  }

  return (
    <>
      <LabelledGroup label={t('questionForm.options')} error={fieldState.error}>
        <View style={layout.compactColumn}>
          {fields.map(({ id }, index) => {
            const letter = getOptionLetter(index);
            const isCorrect = index === correctField.value;
            return (
              <View key={id} style={styles.option}>
                <IconButton
                  role="radio"
                  aria-checked={isCorrect}
                  icon={isCorrect ? 'check-circle' : 'radiobox-blank'}
                  tone={isCorrect ? 'success' : 'muted'}
                  label={t('questionForm.markCorrect', { letter })}
                  onPress={() => correctField.onChange(index)}
                />
                <TextField
                  control={control}
                  name={`options.${index}.text`}
                  label={t('questionForm.option', { letter })}
                  multiline
                  isShort
                  style={layout.fill}
                />
                {fields.length > MIN_OPTION_COUNT && (
                  <IconButton
                    icon="close"
                    tone="muted"
                    size="md"
                    label={t('questionForm.removeOption', { letter })}
                    onPress={() => handleRemove(index)}
                  />
                )}
              </View>
            );
          })}
        </View>
      </LabelledGroup>
      {fields.length < MAX_OPTION_COUNT && (
        <Button
          mode="contained-tonal"
          icon="plus"
          label={t('questionForm.addOption')}
          onPress={() => append({ text: '' })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', marginLeft: -spacing.sm },
});
