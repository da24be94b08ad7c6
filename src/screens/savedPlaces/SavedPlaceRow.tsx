import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStoredData } from '../../appContext';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { getPlaceBadge } from '../../components/placeBadge';
import { ProblemDialog } from '../../components/ProblemDialog';
import { useStoreWriter } from '../../components/useStoreWriter';
import { MAX_FAVORITE_COUNT, splitLabel, type Place } from '../../domain/place';
import { deletePlace, setPlaceKind } from '../../storage/places';
import { colors, spacing } from '../../theme';
import { RenamePlaceDialog } from './RenamePlaceDialog';

interface SavedPlaceRowProps {
  place: Place;
  isExpanded: boolean;
  onExpandedChange: (isExpanded: boolean) => void;
}

/** A place that expands to show its actions. */
export function SavedPlaceRow({
  place,
  isExpanded,
  onExpandedChange,
}: SavedPlaceRowProps): ReactElement {
  const { name, area } = splitLabel(place.label);
  return (
    <>
      <ListRow
        {...getPlaceBadge(place)}
        title={name}
        detail={area}
        isTruncated={!isExpanded}
        aria-expanded={isExpanded}
        accessory={<Icon name={isExpanded ? 'caret-up' : 'dots-three'} color={colors.link} />}
        onPress={() => onExpandedChange(!isExpanded)}
      />
      {isExpanded && <PlaceActions place={place} onKindChange={() => onExpandedChange(false)} />}
    </>
  );
}

interface PlaceActionsProps {
  place: Place;
  onKindChange: () => void;
}

function PlaceActions({ place, onKindChange }: PlaceActionsProps): ReactElement {
  const { t } = useTranslation('settings');
  const { places } = useStoredData();
  const { writeData } = useStoreWriter();
  const [dialog, setDialog] = useState<'rename' | 'delete' | 'limit' | null>(null);
  const isFavorite = place.kind === 'favorite';
  const closeDialog = (): void => setDialog(null);

  function toggleFavorite(): void {
    const favoriteCount = places.filter(({ kind }) => kind === 'favorite').length;
    if (!isFavorite && favoriteCount >= MAX_FAVORITE_COUNT) return setDialog('limit');
    writeData((context) => setPlaceKind(context, place.id, isFavorite ? 'recent' : 'favorite'));
    onKindChange();
  }

  function handleDelete(): void {
    closeDialog();
    writeData((context) => deletePlace(context, place.id));
  }

  return (
    <View style={styles.actions}>
      {place.kind !== 'home' && (
        <Button
          variant="secondary"
          icon="star"
          label={isFavorite ? t('places.removeFavorite') : t('places.addFavorite')}
          onPress={toggleFavorite}
          style={styles.fullRowAction}
        />
      )}
      <Button
        variant="secondary"
        icon="pencil-simple"
        label={t('places.rename')}
        onPress={() => setDialog('rename')}
        style={styles.action}
      />
      <Button
        variant="danger"
        icon="trash"
        label={t('delete')}
        onPress={() => setDialog('delete')}
        style={styles.action}
      />
      {dialog === 'rename' && <RenamePlaceDialog place={place} onClose={closeDialog} />}
      {dialog === 'delete' && (
        <ConfirmDialog
          illustration="deletion"
          title={t('places.deleteTitle')}
          message={t('places.deleteMessage', { name: splitLabel(place.label).name })}
          confirmLabel={t('places.deleteConfirm')}
          onConfirm={handleDelete}
          onCancel={closeDialog}
        />
      )}
      {dialog === 'limit' && (
        <ProblemDialog
          illustration="limitReached"
          title={t('places.limitTitle', { max: MAX_FAVORITE_COUNT })}
          message={t('places.limitMessage')}
          onClose={closeDialog}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.s,
    paddingHorizontal: spacing.m,
    paddingBottom: spacing.m,
  },
  action: { flexGrow: 1, flexShrink: 1 },
  fullRowAction: { width: '100%' },
});
