import type { ReactElement } from 'react';
import { splitLabel, type LabelledPoint } from '../domain/place';
import { ListRow } from './ListRow';
import { getPlaceBadge } from './placeBadge';

interface PlaceRowProps {
  place: LabelledPoint;
  distanceText?: string;
  onPress: () => void;
}

export function PlaceRow({ place, distanceText, onPress }: PlaceRowProps): ReactElement {
  const { name, area } = splitLabel(place.label);
  return (
    <ListRow
      {...getPlaceBadge(place)}
      title={name}
      detail={area}
      isTruncated
      value={distanceText}
      hasChevron={distanceText === undefined}
      onPress={onPress}
    />
  );
}
