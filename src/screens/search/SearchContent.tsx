import type { Coordinates } from '@child-travel-time/contract/coordinates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStoredData } from '../../appContext';

import { Button } from '../../components/Button';
import { Columns } from '../../components/Columns';
import { Section } from '../../components/Section';
import { StateMessage } from '../../components/StateMessage';
import { useLayout } from '../../components/useLayout';
import { sortPinnedFirst, type LabelledPoint, type Place } from '../../domain/place';

import { LoadingRows } from './LoadingRows';
import { PlaceList } from './PlaceList';
import { RecentSearches } from './RecentSearches';
import type { PlaceSearch } from './usePlaceSearch';

/** A wide screen continues the results in a second column after this many. */
const COLUMN_RESULT_COUNT = 5;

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
  const { t } = useTranslation();
  const { places, searchEntries } = useStoredData();
  const { isWide } = useLayout();

  function renderWithSavedPlaces(content: ReactElement): ReactElement {
    if (places.length === 0) return content;
    return (
      <Columns
        first={content}
        second={
          <Section title={t('search.savedPlaces')}>
            <PlaceList points={sortPinnedFirst(places)} position={position} onPick={onPickPlace} />
          </Section>
        }
      />
    );
  }

  function renderResults(results: LabelledPoint[]): ReactElement {
    return <PlaceList points={results} position={position} onPick={onPickResult} />;
  }

  switch (search.status) {
    case 'idle':
      return renderWithSavedPlaces(
        searchEntries.length > 0 ? (
          <RecentSearches onPick={onPickQuery} />
        ) : (
          <StateMessage
            illustration="searchPrompt"
            title={t('search.promptTitle')}
            message={t('search.promptMessage')}
          />
        ),
      );
    case 'loading':
      return <LoadingRows />;
    case 'found':
      return isWide && search.results.length > COLUMN_RESULT_COUNT ? (
        <Columns
          first={renderResults(search.results.slice(0, COLUMN_RESULT_COUNT))}
          second={renderResults(search.results.slice(COLUMN_RESULT_COUNT))}
        />
      ) : (
        renderResults(search.results)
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
      return renderWithSavedPlaces(
        <StateMessage
          illustration="offline"
          title={t('search.offlineTitle')}
          message={
            places.length > 0 ? t('search.offlineMessage') : t('search.offlineWithoutPlacesMessage')
          }
        />,
      );
    case 'failed':
      return renderWithSavedPlaces(
        <StateMessage
          illustration="serverError"
          title={t('search.errorTitle')}
          message={t('search.errorMessage')}
        >
          <Button
            variant="plain"
            icon="arrow-clockwise"
            label={t('common.tryAgain')}
            onPress={search.retrySearch}
          />
        </StateMessage>,
      );
  }
}
