import type { Coordinates } from '@child-travel-time/contract/coordinates';
import { getDistance } from 'geolib';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStoredData } from '../../appContext';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ListPanel } from '../../components/ListPanel';
import { PlaceRow } from '../../components/PlaceRow';
import { Section } from '../../components/Section';
import { StateMessage } from '../../components/StateMessage';
import { sortPinnedFirst, type LabelledPoint, type Place } from '../../domain/place';
import { formatDistance } from '../../i18n/formatters';
import { colors } from '../../theme';
import { LoadingRows } from './LoadingRows';
import { RecentSearches } from './RecentSearches';
import type { PlaceSearch } from './usePlaceSearch';

interface SearchContentProps {
  search: PlaceSearch;
  position: Coordinates | null;
  onPickResult: (result: LabelledPoint) => void;
  onPickPlace: (place: Place) => void;
  onPickQuery: (query: string) => void;
}

/** What lies under the search field in each state of the search. */
export function SearchContent({
  search,
  position,
  onPickResult,
  onPickPlace,
  onPickQuery,
}: SearchContentProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { places, preferences } = useStoredData();
  const hasPlaces = places.length > 0;

  function describeDistance(point: Coordinates): string | undefined {
    return position
      ? formatDistance(i18n, getDistance(position, point), preferences.unit)
      : undefined;
  }

  const savedPlaces = hasPlaces && (
    <Section title={t('search.savedPlaces')}>
      <ListPanel>
        {sortPinnedFirst(places).map((place) => (
          <PlaceRow
            key={place.id}
            place={place}
            distanceText={describeDistance(place)}
            onPress={() => onPickPlace(place)}
          />
        ))}
      </ListPanel>
    </Section>
  );

  switch (search.status) {
    case 'idle':
      return (
        <>
          <RecentSearches onPick={onPickQuery} />
          {savedPlaces || (
            <StateMessage
              illustration="searchPrompt"
              title={t('search.promptTitle')}
              message={t('search.promptMessage')}
            />
          )}
        </>
      );
    case 'loading':
      return <LoadingRows />;
    case 'found':
      return (
        <>
          <ListPanel>
            {search.results.map((result) => (
              <PlaceRow
                key={`${result.label} ${result.lat} ${result.lon}`}
                place={result}
                distanceText={describeDistance(result)}
                onPress={() => onPickResult(result)}
              />
            ))}
          </ListPanel>
          <AppText variant="small" color={colors.textSecondary} align="center">
            {t('common.mapCredit')}
          </AppText>
        </>
      );
    case 'noResults':
      return (
        <StateMessage
          illustration="noResults"
          title={t('search.noResultsTitle')}
          message={t('search.noResultsMessage')}
        />
      );
    case 'offline':
      return (
        <>
          <StateMessage
            illustration="offline"
            title={t('search.offlineTitle')}
            message={
              hasPlaces ? t('search.offlineMessage') : t('search.offlineWithoutPlacesMessage')
            }
          />
          {savedPlaces}
        </>
      );
    case 'failed':
      return (
        <>
          <StateMessage
            illustration="serverError"
            title={t('search.errorTitle')}
            message={t('search.errorMessage')}
          >
            <Button
              variant="plain"
              icon="arrow-clockwise"
              label={t('common.tryAgain')}
              onPress={search.retry}
            />
          </StateMessage>
          {savedPlaces}
        </>
      );
  }
}
