import { useNavigation } from '@react-navigation/native';

import { t } from '../../i18n';
import { Row } from '../Row';
import { CHECK_STATUS_TONES } from './describeItem';

const CONDITION_TONES = { ok: 'success', worn: 'warning', faulty: 'error', outOfService: 'error' };

/** An item's name and condition, which opens its form. `item` is an item overview. */
export function ItemRow({ item, ...rowProps }) {
  const navigation = useNavigation();
  return (
    <Row
      icon="toolbox"
      tone={CHECK_STATUS_TONES[item.checkStatus]}
      title={item.name}
      badge={{
        label: t(`equipment.conditions.${item.condition}`),
        tone: CONDITION_TONES[item.condition],
      }}
      onPress={() => navigation.navigate('ItemForm', { itemId: item.id })}
      {...rowProps}
    />
  );
}
