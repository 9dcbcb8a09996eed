import { useState } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Fab } from '../../components/Fab';
import { GroupedList } from '../../components/GroupedList';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { groupQualifications } from '../../domain/qualifications';
import { useStoreState } from '../../hooks/useStores';
import { useToday } from '../../hooks/useToday';
import { t } from '../../i18n';
import { joinCaption } from '../../i18n/format';
import { CompletionSheet } from './CompletionSheet';
import { PlanSheet } from './PlanSheet';
import { ProfileCard } from './ProfileCard';
import { QualificationRow } from './QualificationRow';
import { TransferList } from './TransferList';

export function ProfileScreen({ navigation }) {
  const qualifications = useStoreState('qualifications');
  const [qualificationToComplete, setQualificationToComplete] = useState(null);
  const [qualificationToPlan, setQualificationToPlan] = useState(null);
  const sections = groupQualifications(qualifications, useToday()).map(({ status, items }) => ({
    title: joinCaption([t(`qualifications.statuses.${status}`), items.length]),
    items,
  }));
  const handleAdd = () => navigation.navigate('QualificationForm');

  return (
    <Screen>
      <Header title={t('tabs.profile')}>
        <IconButton
          icon="cog-outline"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      </Header>
      <GroupedList
        sections={sections}
        renderItem={(qualification) => (
          <QualificationRow
            qualification={qualification}
            onComplete={setQualificationToComplete}
            onPlan={setQualificationToPlan}
          />
        )}
        header={
          <>
            <ProfileCard onEdit={() => navigation.navigate('ProfileForm')} />
            <TransferList />
          </>
        }
        emptyState={
          <EmptyState
            icon="certificate"
            title={t('qualifications.emptyTitle')}
            message={t('qualifications.emptyMessage')}
          >
            <Button icon="plus" label={t('qualifications.add')} onPress={handleAdd} />
          </EmptyState>
        }
      />
      {qualifications.length > 0 && <Fab label={t('qualifications.add')} onPress={handleAdd} />}
      {qualificationToComplete && (
        <CompletionSheet
          qualification={qualificationToComplete}
          onClose={() => setQualificationToComplete(null)}
        />
      )}
      {qualificationToPlan && (
        <PlanSheet
          qualification={qualificationToPlan}
          onClose={() => setQualificationToPlan(null)}
        />
      )}
    </Screen>
  );
}
