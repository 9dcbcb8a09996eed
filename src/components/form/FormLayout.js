import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from '../../theme/layout';
import { spacing } from '../../theme/tokens';
import { Notice } from '../Notice';
import { ScreenFooter } from '../ScreenFooter';

// The height of the footer plus one line of error text under the focused field.
const KEYBOARD_CLEARANCE = 112;

/** Scrolls the fields of a full-screen form, and keeps `summary` and `footer` above the keyboard. */
export function FormLayout({ errorMessage, summary, footer, children }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        style={layout.fill}
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: bottom }}>
        <ScreenFooter>
          {errorMessage ? <Notice tone="error" message={errorMessage} /> : summary}
          {footer}
        </ScreenFooter>
      </KeyboardStickyView>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xs },
});
