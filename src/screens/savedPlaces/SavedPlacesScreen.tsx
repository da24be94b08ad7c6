import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStoredData } from '../../appContext';
import { Columns } from '../../components/Columns';
import { ListPanel } from '../../components/ListPanel';
import { Panel } from '../../components/Panel';
import { ParentScreen } from '../../components/ParentScreen';
import { Section } from '../../components/Section';
import { StateMessage } from '../../components/StateMessage';
import { MAX_PLACE_COUNT, type Place } from '../../domain/place';
import { SavedPlaceRow } from './SavedPlaceRow';
import { SaveHomeButton } from './SaveHomeButton';

export function SavedPlacesScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const { places } = useStoredData();
  const [expandedId, setExpandedId] = useState<string | null>(null);

  const filterByKind = (kind: Place['kind']): Place[] =>
    places.filter((place) => place.kind === kind);
  const groups = [
    {
      title: t('places.favorites'),
      note: t('places.favoritesNote'),
      places: [...filterByKind('home'), ...filterByKind('favorite')],
    },
    {
      title: t('places.recent'),
      note: t('places.recentNote', { max: MAX_PLACE_COUNT }),
      places: filterByKind('recent'),
    },
  ].filter((group) => group.places.length > 0);

  const sections = groups.map((group) => (
    <Section key={group.title} title={group.title} note={group.note}>
      <ListPanel>
        {group.places.map((place) => (
          <SavedPlaceRow
            key={place.id}
            place={place}
            isExpanded={place.id === expandedId}
            onExpandedChange={(isExpanded) => setExpandedId(isExpanded ? place.id : null)}
          />
        ))}
      </ListPanel>
    </Section>
  ));
  const hasTwoSections = sections.length === 2;

  return (
    <ParentScreen isFullWidth={hasTwoSections} title={t('places.title')}>
      {places.length === 0 && (
        <Panel>
          <StateMessage
            illustration="noPlaces"
            title={t('places.emptyTitle')}
            message={t('places.emptyMessage')}
          />
        </Panel>
      )}
      <SaveHomeButton />
      {hasTwoSections ? <Columns first={sections[0]} second={sections[1]} /> : sections}
    </ParentScreen>
  );
}
