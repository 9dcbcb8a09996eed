import { useRef, useState } from 'react';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Sheet } from '../../components/overlay/Sheet';
import { Text } from '../../components/Text';
import { getYear, listMonthKeys } from '../../domain/dates';
import { t } from '../../i18n';
import { formatMonth } from '../../i18n/format';
import { createStylesHook } from '../../theme/createStylesHook';
import { layout } from '../../theme/layout';
import { radius } from '../../theme/tokens';

export function MonthJumpSheet({ selectedMonthKey, onSelect, onClose }) {
  const styles = useStyles();
  const sheetRef = useRef(null);
  const [year, setYear] = useState(getYear(selectedMonthKey));

  function handleSelect(monthKey) {
    onSelect(monthKey);
    sheetRef.current.close();
  }

  return (
    <Sheet ref={sheetRef} title={t('calendar.jumpTitle')} onClose={onClose}>
      <View style={layout.spreadRow}>
        <IconButton
          icon="chevron-left"
          label={t('calendar.previous.year')}
          onPress={() => setYear(year - 1)}
        />
        <Text variant="titleLarge" accessibilityLiveRegion="polite" isTabular>
          {year}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('calendar.next.year')}
          onPress={() => setYear(year + 1)}
        />
      </View>
      <View style={layout.wrap}>
        {listMonthKeys(year).map((monthKey) => {
          const isSelected = monthKey === selectedMonthKey;
          return (
            <Card
              key={monthKey}
              aria-label={formatMonth(monthKey)}
              aria-selected={isSelected}
              onPress={() => handleSelect(monthKey)}
              style={[layout.center, styles.month, isSelected && styles.selectedMonth]}
            >
              <Text variant="labelLarge" tone={isSelected ? 'onPrimary' : 'default'}>
                {formatMonth(monthKey, 'shortMonth')}
              </Text>
            </Card>
          );
        })}
      </View>
    </Sheet>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  month: { flexBasis: '30%', flexGrow: 1, borderRadius: radius.field },
  selectedMonth: { backgroundColor: colors.primary },
}));
