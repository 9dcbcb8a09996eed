import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Fab } from '../../components/Fab';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useItemOverviews } from '../../hooks/useItemOverviews';
import { t } from '../../i18n';
import { EquipmentList } from './EquipmentList';

export function EquipmentListScreen({ navigation }) {
  const items = useItemOverviews();
  const handleAdd = () => navigation.navigate('ItemForm');
  return (
    <Screen>
      <Header title={t('tabs.equipment')} />
      {items.length === 0 ? (
        <EmptyState
          icon="toolbox"
          title={t('equipment.emptyTitle')}
          message={t('equipment.emptyMessage')}
        >
          <Button icon="plus" label={t('equipment.add')} onPress={handleAdd} />
        </EmptyState>
      ) : (
        <>
          <EquipmentList items={items} />
          <Fab label={t('equipment.add')} onPress={handleAdd} />
        </>
      )}
    </Screen>
  );
}
