import { Image, StyleSheet, View } from 'react-native';

import logoImage from '../../../assets/logo.png';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/tokens';

export function StepHeading({ stepNumber, title, message }) {
  return (
    <View>
      <View style={[layout.row, styles.brand]}>
        <Image aria-hidden source={logoImage} style={styles.logo} />
        <View>
          <Text variant="headlineSmall">{t('common.appName')}</Text>
          <Text tone="muted">{t('onboarding.step', { stepNumber })}</Text>
        </View>
      </View>
      <Text role="heading" variant="headlineLarge">
        {title}
      </Text>
      <Text variant="bodyLarge" tone="muted" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  brand: { paddingTop: spacing.lg, paddingBottom: spacing.xl },
  logo: { width: 56, height: 56 },
  message: { marginTop: spacing.xs },
});
