import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useObservable, useServices, useStoredData } from '../../appContext';
import { Columns } from '../../components/Columns';
import { ListPanel } from '../../components/ListPanel';
import { ListRow } from '../../components/ListRow';
import { ParentScreen } from '../../components/ParentScreen';
import { BackgroundPicker } from '../../components/pickers/BackgroundPicker';
import { PuzzlePicker } from '../../components/pickers/PuzzlePicker';
import { VoicePicker } from '../../components/pickers/VoicePicker';
import { Section } from '../../components/Section';
import type { ScreenProps } from '../../routes';
import { DeleteAllDataRow } from './DeleteAllDataRow';
import { DistanceUnitRow } from './DistanceUnitRow';
import { SearchHistoryRow } from './SearchHistoryRow';
import { SoundPanel } from './SoundPanel';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation('settings');
  const { places } = useStoredData();
  const isChildLockOn = useObservable(useServices().childLock);

  const pickers = (
    <>
      <Section title={t('sections.puzzle')}>
        <PuzzlePicker size="compact" columnCount={4} />
      </Section>
      <Section title={t('sections.background')}>
        <BackgroundPicker size="compact" columnCount={4} />
      </Section>
      <Section title={t('sections.voice')}>
        <VoicePicker size="compact" columnCount={3} />
      </Section>
    </>
  );

  const panels = (
    <>
      <Section title={t('sections.sound')}>
        <SoundPanel />
      </Section>
      <Section title={t('sections.trips')}>
        <ListPanel>
          <ListRow
            icon="map-pin"
            tint="red"
            title={t('places.title')}
            value={String(places.length)}
            hasChevron
            onPress={() => navigation.navigate('SavedPlaces')}
          />
          <ListRow
            icon={isChildLockOn ? 'lock' : 'lock-open'}
            tint={isChildLockOn ? 'green' : 'blue'}
            title={t('lock.title')}
            value={isChildLockOn ? t('lock.on') : t('lock.off')}
            hasChevron
            onPress={() => navigation.navigate('ChildLockGuide')}
          />
          <DistanceUnitRow />
        </ListPanel>
      </Section>
      <Section title={t('sections.privacy')}>
        <ListPanel>
          <ListRow
            icon="info"
            tint="green"
            title={t('about.title')}
            detail={t('about.rowDetail')}
            hasChevron
            onPress={() => navigation.navigate('About')}
          />
          <SearchHistoryRow />
          <DeleteAllDataRow />
        </ListPanel>
      </Section>
    </>
  );

  return (
    <ParentScreen title={t('title')} isFullWidth>
      <Columns first={pickers} second={panels} />
    </ParentScreen>
  );
}
