import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStoredData } from '../../appContext';
import { AppText } from '../../components/AppText';
import { DashedRule } from '../../components/DashedRule';
import { IconBadge } from '../../components/IconBadge';
import { Panel } from '../../components/Panel';
import { getPlaceBadge } from '../../components/placeBadge';
import { TextLink } from '../../components/TextLink';
import { TripSummary } from '../../components/TripSummary';
import { useLayout } from '../../components/useLayout';
import { splitLabel, type Place } from '../../domain/place';
import { formatDistance } from '../../i18n/formatters';
import { colors, spacing } from '../../theme';
import type { PreviewPlan } from './useTripPlan';

interface DestinationPanelProps {
  place: Place;
  plan: PreviewPlan;
  onChange: () => void;
}

export function DestinationPanel({ place, plan, onChange }: DestinationPanelProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { preferences } = useStoredData();
  const { isLargeText, isNarrow } = useLayout();
  const { name, area } = splitLabel(place.label);
  const distance =
    plan.status === 'ready' && formatDistance(i18n, plan.estimate.distanceM, preferences.unit);
  const detail = [area, distance].filter(Boolean).join(' · ');

  return (
    <Panel>
      <View style={!isLargeText && styles.heading}>
        {!isLargeText && !isNarrow && <IconBadge {...getPlaceBadge(place)} />}
        <View style={!isLargeText && styles.names}>
          <AppText variant="placeName" numberOfLines={3}>
            {name}
          </AppText>
          {detail !== '' && <AppText color={colors.textSecondary}>{detail}</AppText>}
        </View>
        <TextLink label={t('preview.change')} onPress={onChange} />
      </View>
      {plan.status === 'ready' && (
        <>
          <DashedRule />
          <TripSummary durationSec={plan.estimate.etaSec} />
        </>
      )}
      {(plan.status === 'locating' || plan.status === 'routing') && (
        <>
          <DashedRule />
          <View style={styles.loading}>
            <ActivityIndicator color={colors.link} />
            <AppText aria-live="polite" color={colors.textSecondary}>
              {t(`preview.${plan.status}`)}
            </AppText>
          </View>
        </>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.m },
  names: { flex: 1 },
  loading: {
    minHeight: 45,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.m,
  },
});
