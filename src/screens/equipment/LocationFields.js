import { useWatch } from 'react-hook-form';

import { CompartmentField } from '../../components/equipment/itemFields';
import { SegmentedField } from '../../components/form/SegmentedField';
import { SelectField } from '../../components/form/SelectField';
import { SuggestionField } from '../../components/form/SuggestionField';
import { t } from '../../i18n';
import { joinCaption } from '../../i18n/format';
import { LOCATION_KINDS } from './itemForm';

const KIND_OPTIONS = LOCATION_KINDS.map((value) => ({
  value,
  label: t(`itemForm.locationKinds.${value}`),
}));

export function LocationFields({ control, vehicles, items }) {
  const isOnVehicle = useWatch({ control, name: 'locationKind' }) === 'vehicle';
  const vehicleOptions = vehicles.map(({ id, callSign, type }) => ({
    value: id,
    label: joinCaption([callSign, type]),
  }));
  const textLocations = items.filter(({ vehicleId }) => !vehicleId).map(({ location }) => location);
  return (
    <>
      {vehicles.length > 0 && (
        <SegmentedField
          control={control}
          name="locationKind"
          label={t('itemForm.locationKind')}
          options={KIND_OPTIONS}
        />
      )}
      {isOnVehicle ? (
        <>
          <SelectField
            control={control}
            name="vehicleId"
            label={t('itemForm.vehicle')}
            options={vehicleOptions}
          />
          <CompartmentField control={control} items={items} />
        </>
      ) : (
        <SuggestionField
          control={control}
          name="location"
          label={t('itemForm.location')}
          suggestions={textLocations}
        />
      )}
    </>
  );
}
