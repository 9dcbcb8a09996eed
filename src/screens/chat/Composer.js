import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { IconButton, useTheme } from 'react-native-paper';

import { FieldMessage } from '../../components/form/FieldMessage';
import { createTextSchema } from '../../components/form/fieldSchemas';
import { useToastClearance } from '../../components/overlay/toastClearance';
import { useAction } from '../../components/useAction';
import { MAX_MESSAGE_LENGTH } from '../../domain/chat';
import { t } from '../../i18n';
import { createStylesHook } from '../../theme/createStylesHook';
import { radius, spacing } from '../../theme/tokens';

const CONTROL_SIZE = 48;

const bodySchema = createTextSchema({ maxLength: MAX_MESSAGE_LENGTH });

export function Composer({ onSend }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [text, setText] = useState('');
  const { data: body, error } = bodySchema.safeParse(text);
  const [handleSend, isSaving] = useAction(async () => {
    await onSend(body);
    // Keeps what was typed while the message was being saved.
    setText((currentText) => currentText.replace(text, ''));
  });
  useToastClearance();

  return (
    <View style={styles.container}>
      <View style={styles.controls}>
        <TextInput
          aria-label={t('chat.message')}
          placeholder={t('chat.message')}
          placeholderTextColor={colors.onSurfaceVariant}
          multiline
          value={text}
          onChangeText={setText}
          style={styles.input}
        />
        <IconButton
          icon="send"
          mode="contained"
          accessibilityLabel={t('chat.send')}
          containerColor={colors.primary}
          iconColor={colors.onPrimary}
          disabled={!body || isSaving}
          onPress={() => handleSend()}
          style={styles.sendButton}
        />
      </View>
      <FieldMessage error={error?.issues[0]} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors, fonts }) => ({
  container: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  controls: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  input: {
    ...fonts.bodyLarge,
    flex: 1,
    minHeight: CONTROL_SIZE,
    maxHeight: 120,
    paddingHorizontal: spacing.lg,
    paddingTop: 13,
    paddingBottom: 13,
    borderRadius: radius.sheet,
    color: colors.onSurface,
    backgroundColor: colors.surface,
  },
  sendButton: { width: CONTROL_SIZE, height: CONTROL_SIZE, margin: 0, borderRadius: radius.pill },
}));
