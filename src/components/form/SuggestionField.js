import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { createSearch, getCaselessKey, listUniqueTexts } from '../../domain/text';
import { layout } from '../../theme/layout';
import { Chip, ChipRow } from '../Chip';
import { TextField } from './TextField';

const MAX_SUGGESTION_COUNT = 12;

/** A TextField with chips for the `suggestions` that match the input so far. */
export function SuggestionField({ control, name, suggestions, ...fieldProps }) {
  const { field } = useController({ control, name });
  const texts = listUniqueTexts(suggestions.filter(Boolean));
  const isCurrentText = (text) => getCaselessKey(text) === getCaselessKey(field.value);
  // After a suggestion is selected, the others remain available as alternatives.
  const matches = texts.some(isCurrentText)
    ? texts
    : createSearch(texts, (text) => [text])(field.value);
  return (
    <View style={layout.tightColumn}>
      <TextField control={control} name={name} {...fieldProps} />
      {matches.length > 0 && (
        <ChipRow>
          {matches.slice(0, MAX_SUGGESTION_COUNT).map((text) => (
            <Chip
              key={text}
              label={text}
              isSelected={isCurrentText(text)}
              onPress={() => field.onChange(text)}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}
