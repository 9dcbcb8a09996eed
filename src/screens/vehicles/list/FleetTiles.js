import { StatTile, StatTileRow } from '../../../components/StatTile';
import { getFilterTotal } from '../../../domain/vehicles';
import { t } from '../../../i18n';
import { formatNumber } from '../../../i18n/format';

const FILTER_TONES = { inService: 'success', openFaults: 'error', inspectionsDue: 'warning' };

/** Pressing a tile selects its filter, and pressing it again clears the filter. */
export function FleetTiles({ overviews, filterName, onFilterChange }) {
  return (
    <StatTileRow>
      {Object.entries(FILTER_TONES).map(([name, tone]) => {
        const count = getFilterTotal(overviews, name);
        return (
          <StatTile
            key={name}
            label={t(`vehicles.filters.${name}`, { count })}
            value={
              name === 'inService'
                ? t('common.fraction', { part: count, total: overviews.length })
                : formatNumber(count)
            }
            tone={count > 0 ? tone : 'muted'}
            isSelected={name === filterName}
            onPress={() => onFilterChange(name === filterName ? null : name)}
          />
        );
      })}
    </StatTileRow>
  );
}
