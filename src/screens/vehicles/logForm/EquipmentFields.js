import { useMemo } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { ActionRow } from '../../../components/ActionRow';
import { describeLocation, getItemSearchFields } from '../../../components/equipment/describeItem';
import {
  CheckIntervalField,
  CompartmentField,
  SerialField,
} from '../../../components/equipment/itemFields';
import { LabelledGroup } from '../../../components/form/LabelledGroup';
import { TextField } from '../../../components/form/TextField';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { RowCard } from '../../../components/RowCard';
import { findRecord } from '../../../domain/collections';
import { compareByName, listItemOverviews } from '../../../domain/equipment';
import { createSearch } from '../../../domain/text';
import { useInitialStates } from '../../../hooks/useStores';
import { useToday } from '../../../hooks/useToday';
import { t } from '../../../i18n';
import { joinCaption } from '../../../i18n/format';
import { DateAndOdometerFields } from './DateAndOdometerFields';

const MAX_MATCH_COUNT = 3;

function getRowProps(item) {
  return {
    icon: 'toolbox',
    title: item.name,
    subtitle: joinCaption([describeLocation(item), item.serial]),
  };
}

function RegisterMatches({ control, candidates, onSelect }) {
  const query = useWatch({ control, name: 'text' });
  const searchItems = useMemo(() => createSearch(candidates, getItemSearchFields), [candidates]);
  const matches = searchItems(query);
  const hiddenCount = matches.length - MAX_MATCH_COUNT;
  if (matches.length === 0) {
    return null;
  }
  return (
    <LabelledGroup
      label={t('logForm.pickItem')}
      hint={hiddenCount > 0 && t('logForm.moreItems', { hiddenCount })}
    >
      <RowCard>
        {matches.slice(0, MAX_MATCH_COUNT).map((item) => (
          <Row key={item.id} {...getRowProps(item)} onPress={() => onSelect(item.id)}>
            <Icon name="plus" />
          </Row>
        ))}
      </RowCard>
    </LabelledGroup>
  );
}

/** Puts an item on the vehicle: the register's item `itemId`, or a new one named `text`. */
function ItemFields({ form: { control, setValue }, vehicleId }) {
  const { equipment, vehicles: fleet } = useInitialStates();
  const today = useToday();
  const { field } = useController({ control, name: 'itemId' });
  const candidates = useMemo(
    () =>
      listItemOverviews(equipment, fleet.vehicles, today)
        .filter((item) => item.vehicleId !== vehicleId)
        .sort(compareByName),
    [equipment, fleet, today, vehicleId],
  );
  const selectedItem = findRecord(candidates, field.value);

  function handleSelect(itemId) {
    // The fields of a new item are hidden from now on, so they must not fail validation.
    ['text', 'serial', 'checkIntervalDays'].forEach((name) => setValue(name, ''));
    field.onChange(itemId);
  }

  if (selectedItem) {
    const { callSign } = selectedItem;
    return (
      <>
        <LabelledGroup
          label={t('logForm.fromRegister')}
          hint={callSign && t('logForm.movesFrom', { callSign })}
        >
          <RowCard>
            <ActionRow
              {...getRowProps(selectedItem)}
              tone="primary"
              action={{ label: t('logForm.changeItem'), onPress: () => field.onChange(null) }}
            />
          </RowCard>
        </LabelledGroup>
        <CompartmentField control={control} items={equipment} />
      </>
    );
  }

  return (
    <>
      <TextField
        control={control}
        name="text"
        label={t('logForm.equipment')}
        hint={t('logForm.newItemHint')}
      />
      <RegisterMatches control={control} candidates={candidates} onSelect={handleSelect} />
      <CompartmentField control={control} items={equipment} />
      <SerialField control={control} />
      <CheckIntervalField control={control} />
    </>
  );
}

export function EquipmentFields({ form, vehicleId, editedLog }) {
  const { control } = form;
  return (
    <>
      {editedLog ? (
        <>
          <TextField
            control={control}
            name="text"
            label={t('common.name')}
            hint={t('logForm.historyHint')}
          />
          <TextField control={control} name="compartment" label={t('itemForm.compartment')} />
        </>
      ) : (
        <ItemFields form={form} vehicleId={vehicleId} />
      )}
      <DateAndOdometerFields control={control} />
    </>
  );
}
