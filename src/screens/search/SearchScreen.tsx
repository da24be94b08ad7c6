import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import car from '../../../assets/images/car/whole.webp';
import signpost from '../../../assets/images/scenery/signpost.webp';
import { useStoredData } from '../../appContext';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ParentScreen } from '../../components/ParentScreen';
import { useLayout } from '../../components/useLayout';
import { useStoreWriter } from '../../components/useStoreWriter';
import type { LabelledPoint } from '../../domain/place';
import { collapseWhitespace } from '../../domain/whitespace';
import type { ScreenProps } from '../../routes';
import { savePlace } from '../../storage/places';
import { saveSearchEntry } from '../../storage/searchEntries';
import { colors } from '../../theme';
import { SearchContent } from './SearchContent';
import { SearchField } from './SearchField';
import { usePlaceSearch } from './usePlaceSearch';
import { useSearchFocus } from './useSearchFocus';

const HERO = [
  { source: car, width: 120, height: 90, bottomOverflow: 5 },
  { source: signpost, width: 52, height: 67 },
];

export function SearchScreen({ navigation, route }: ScreenProps<'Search'>): ReactElement {
  const { t } = useTranslation();
  const { purpose } = route.params;
  const { places } = useStoredData();
  const { writeData } = useStoreWriter();
  const { isShort } = useLayout();
  const [text, setText] = useState('');
  const query = collapseWhitespace(text);
  const { position, focus } = useSearchFocus();
  const search = usePlaceSearch(query, focus);

  function openPreview(placeId: string): void {
    Keyboard.dismiss();
    navigation.navigate('TripPreview', { placeId, purpose });
  }

  function pickResult(result: LabelledPoint): void {
    let placeId = '';
    const isSaved = writeData((context) => {
      saveSearchEntry(context, query);
      placeId = savePlace(context, result);
    });
    if (isSaved) openPreview(placeId);
  }

  function openTimer(): void {
    Keyboard.dismiss();
    navigation.navigate('Timer', { placeId: null, purpose });
  }

  const searchField = (
    <SearchField
      text={text}
      isSearching={search.status === 'loading' || (search.status === 'found' && search.isUpdating)}
      // The keyboard would cover the saved places, which are the quicker choice.
      autoFocus={places.length === 0}
      onChangeText={setText}
    />
  );

  return (
    <ParentScreen
      title={t('search.title')}
      // In landscape the keyboard leaves room for one row of results only if the field moves up.
      titleControl={isShort && searchField}
      hero={HERO}
      isFullWidth
      footer={
        <>
          {search.status === 'found' && (
            <AppText variant="small" color={colors.textSecondary} align="center">
              {t('common.mapCredit')}
            </AppText>
          )}
          <Button
            variant="secondary"
            icon="timer"
            label={t('common.useTimer')}
            onPress={openTimer}
          />
        </>
      }
    >
      {!isShort && searchField}
      <SearchContent
        search={search}
        position={position}
        onPickResult={pickResult}
        onPickPlace={(place) => openPreview(place.id)}
        onPickQuery={setText}
      />
    </ParentScreen>
  );
}
