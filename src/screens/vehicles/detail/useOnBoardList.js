import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '../../../components/EmptyState';
import { CHECK_STATUS_TONES, describeCheck } from '../../../components/equipment/describeItem';
import { ItemRow } from '../../../components/equipment/ItemRow';
import { Fab } from '../../../components/Fab';
import { groupByKey } from '../../../domain/collections';
import { compareByName } from '../../../domain/equipment';
import { compareNaturally, getCaselessKey } from '../../../domain/text';
import { useToday } from '../../../hooks/useToday';
import { t } from '../../../i18n';

/** Orders items by compartment and name, with those that have no compartment last. */
function compareByCompartment(first, second) {
  return (
    Number(first.location === '') - Number(second.location === '') ||
    compareNaturally(first.location, second.location) ||
    compareByName(first, second)
  );
}

/** Returns the GroupedList props for the `items` on board a vehicle, and its `addButton`. */
export function useOnBoardList({ vehicleId, items }) {
  const navigation = useNavigation();
  const today = useToday();
  const groups = groupByKey([...items].sort(compareByCompartment), ({ location }) =>
    getCaselessKey(location),
  );
  return {
    sections: [...groups.values()].map((group) => ({
      title: group[0].location || t('onBoard.noCompartment'),
      items: group,
    })),
    renderItem: (item) => (
      <ItemRow
        item={item}
        subtitle={describeCheck(item, today)}
        subtitleTone={CHECK_STATUS_TONES[item.checkStatus]}
      />
    ),
    emptyState: (
      <EmptyState
        isCompact
        icon="toolbox"
        title={t('onBoard.emptyTitle')}
        message={t('onBoard.emptyMessage')}
      />
    ),
    addButton: (
      <Fab
        isExtended
        label={t('onBoard.add')}
        onPress={() => navigation.navigate('LogForm', { vehicleId, kind: 'addedEquipment' })}
      />
    ),
  };
}
