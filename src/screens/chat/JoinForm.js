import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { z } from 'zod';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { TextField } from '../../components/form/TextField';
import { useFormSubmit } from '../../components/form/useFormSubmit';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { Notice } from '../../components/Notice';
import { useAction } from '../../components/useAction';
import { createRoomCode, normalizeRoomCode, ROOM_CODE_PATTERN } from '../../domain/roomCodes';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import { t } from '../../i18n';
import { changeRoom } from '../../stores/chat/updateChat';
import { layout } from '../../theme/layout';

// Keeps the Join button visible between the field and the keyboard.
const KEYBOARD_CLEARANCE = 104;

const joinFormSchema = z.object({
  roomCode: z.string().overwrite(normalizeRoomCode).regex(ROOM_CODE_PATTERN, t('chat.invalidCode')),
});

export function JoinForm() {
  const stores = useStores();
  const { getRandomValues } = useServices();
  const form = useSchemaForm(joinFormSchema, { roomCode: '' });
  const { submitForm, isBusy, errorMessage } = useFormSubmit(form, {
    onSave: ({ roomCode }) => changeRoom(stores, roomCode),
  });
  const [handleCreate, isCreating] = useAction(() =>
    changeRoom(stores, createRoomCode(getRandomValues)),
  );
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={layout.screenContent}
    >
      <EmptyState icon="forum" title={t('chat.joinTitle')} message={t('chat.accessMessage')} />
      <TextField
        control={form.control}
        name="roomCode"
        label={t('chat.roomCode')}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
      />
      {errorMessage && <Notice tone="error" message={errorMessage} />}
      <Button label={t('chat.join')} isBusy={isBusy} onPress={submitForm} />
      <Button mode="outlined" label={t('chat.create')} isBusy={isCreating} onPress={handleCreate} />
    </KeyboardAwareScrollView>
  );
}
