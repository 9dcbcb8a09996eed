import { ScrollView } from 'react-native';

import { Card } from '../../components/Card';
import { Header } from '../../components/Header';
import { Icon } from '../../components/Icon';
import { RestoreRow } from '../../components/import/RestoreRow';
import { Row } from '../../components/Row';
import { RowCard } from '../../components/RowCard';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useAction } from '../../components/useAction';
import { getHalfYearKey } from '../../domain/halfYears';
import { THEME_NAMES } from '../../domain/settings';
import { useHoursSummary } from '../../hooks/useHoursSummary';
import { useServices } from '../../hooks/useServices';
import { useStores, useStoreState } from '../../hooks/useStores';
import { useToday } from '../../hooks/useToday';
import { t } from '../../i18n';
import { formatHalfYear, formatHours } from '../../i18n/format';
import { layout } from '../../theme/layout';
import { BackupRow } from './BackupRow';
import { DeleteAllRow } from './DeleteAllRow';

const THEME_OPTIONS = THEME_NAMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }));

function ThemeCard() {
  const stores = useStores();
  const { theme: themeName } = useStoreState('settings');
  const [handleChange] = useAction((theme) =>
    stores.update('settings', (settings) => ({ ...settings, theme })),
  );
  return (
    <Card>
      <SegmentedControl
        label={t('settings.theme')}
        options={THEME_OPTIONS}
        value={themeName}
        onChange={handleChange}
      />
    </Card>
  );
}

function DefaultNormRow({ onPress }) {
  const halfYearKey = getHalfYearKey(useToday());
  const { norm } = useHoursSummary(halfYearKey);
  const subtitle = t('defaultNorm.summary', {
    hoursPerWeekday: formatHours(norm.hoursPerWeekday),
    hours: formatHours(norm.defaultHours),
    halfYear: formatHalfYear(halfYearKey),
  });
  return (
    <Row
      icon="scale-balance"
      tone="primary"
      title={t('defaultNorm.title')}
      subtitle={subtitle}
      onPress={onPress}
    >
      <Icon name="chevron-right" />
    </Row>
  );
}

function AboutCard() {
  const { appVersion } = useServices();
  return (
    <RowCard>
      <Row
        icon="cellphone-lock"
        title={t('settings.localTitle')}
        subtitle={t('settings.localMessage')}
        maxLineCount={0}
      />
      <Row
        icon="forum"
        title={t('settings.chatTitle')}
        subtitle={t('settings.chatMessage')}
        maxLineCount={0}
      />
      <Row
        icon="fire"
        title={t('common.appName')}
        subtitle={t('settings.version', { appVersion })}
      />
    </RowCard>
  );
}

export function SettingsScreen({ navigation }) {
  return (
    <Screen>
      <Header title={t('settings.title')} onBack={navigation.goBack} />
      <ScrollView contentContainerStyle={layout.screenContent}>
        <SectionTitle title={t('settings.theme')} />
        <ThemeCard />
        <SectionTitle title={t('settings.hours')} />
        <RowCard>
          <DefaultNormRow onPress={() => navigation.navigate('DefaultNorm')} />
        </RowCard>
        <SectionTitle title={t('settings.data')} />
        <RowCard>
          <BackupRow />
          <RestoreRow subtitle={t('backup.restoreHint')} />
          <DeleteAllRow />
        </RowCard>
        <SectionTitle title={t('settings.about')} />
        <AboutCard />
      </ScrollView>
    </Screen>
  );
}
