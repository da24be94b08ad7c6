import type { Coordinates } from '@child-travel-time/contract/coordinates';
import { getDistance } from 'geolib';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStoredData } from '../../appContext';
import { ListPanel } from '../../components/ListPanel';
import { PlaceRow } from '../../components/PlaceRow';
import type { LabelledPoint } from '../../domain/place';
import { formatDistance } from '../../i18n/formatters';

interface PlaceListProps<Point> {
  points: Point[];
  /** Distances are shown from here, or not at all. */
  position: Coordinates | null;
  onPick: (point: Point) => void;
}

export function PlaceList<Point extends LabelledPoint>({
  points,
  position,
  onPick,
}: PlaceListProps<Point>): ReactElement {
  const { i18n } = useTranslation();
  const { unit } = useStoredData().preferences;
  return (
    <ListPanel>
      {points.map((point) => (
        <PlaceRow
          key={`${point.label} ${point.lat} ${point.lon}`}
          place={point}
          distanceText={
            position ? formatDistance(i18n, getDistance(position, point), unit) : undefined
          }
          onPress={() => onPick(point)}
        />
      ))}
    </ListPanel>
  );
}
