import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStoredData, useTrip } from '../../appContext';
import { Button } from '../../components/Button';
import { ListPanel } from '../../components/ListPanel';
import { ListRow } from '../../components/ListRow';
import { getPlaceBadge } from '../../components/placeBadge';
import { PlaceRow } from '../../components/PlaceRow';
import { Section } from '../../components/Section';
import { useResetNavigation } from '../../components/useResetNavigation';
import type { Place } from '../../domain/place';
import { FirstTripHint } from './FirstTripHint';

const RECENT_PLACE_COUNT = 3;

export function HomeActions(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const resetNavigation = useResetNavigation();
  const { places } = useStoredData();
  const hasTrip = useTrip() !== null;
  const home = places.find((place) => place.kind === 'home');
  const recentPlaces = places.filter((place) => place !== home).slice(0, RECENT_PLACE_COUNT);

  function openSearch(): void {
    navigation.navigate('Search', { purpose: 'newTrip' });
  }

  function openPreview(place: Place): void {
    navigation.navigate('TripPreview', { placeId: place.id, purpose: 'newTrip' });
  }

  return (
    <>
      {hasTrip ? (
        <>
          <Button
            icon="puzzle-piece"
            label={t('home.backToTrip')}
            onPress={() => resetNavigation('Journey')}
          />
          <Button
            variant="secondary"
            icon="plus"
            label={t('home.startAnother')}
            onPress={openSearch}
          />
        </>
      ) : (
        <Button icon="play" label={t('common.startTrip')} onPress={openSearch} />
      )}
      {places.length === 0 && !hasTrip && <FirstTripHint />}
      {places.length > 0 && (
        <Section title={t('home.recentPlaces')}>
          <ListPanel>
            {home && (
              <ListRow
                {...getPlaceBadge(home)}
                title={t('home.goHome')}
                hasChevron
                onPress={() => openPreview(home)}
              />
            )}
            {recentPlaces.map((place) => (
              <PlaceRow key={place.id} place={place} onPress={() => openPreview(place)} />
            ))}
          </ListPanel>
        </Section>
      )}
    </>
  );
}
