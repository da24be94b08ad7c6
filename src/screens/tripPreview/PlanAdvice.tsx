import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../appContext';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { StateMessage } from '../../components/StateMessage';
import { useLayout } from '../../components/useLayout';
import { MIN_PUZZLE_ETA_SEC } from '../../domain/trip/limits';
import type { PreviewPlan } from './useTripPlan';

interface PlanAdviceProps {
  plan: PreviewPlan;
  isApproximate: boolean;
  onRetry: () => void;
}

/** Why there is no estimate, or the warnings that apply to the estimate. */
export function PlanAdvice({ plan, isApproximate, onRetry }: PlanAdviceProps): ReactElement | null {
  const { t } = useTranslation();
  const { system } = useServices();
  const { isNarrow } = useLayout();
  const tooCloseText = { title: t('preview.tooCloseTitle'), message: t('preview.tooCloseMessage') };

  switch (plan.status) {
    case 'locating':
    case 'routing':
      return null;
    case 'denied':
      return (
        <StateMessage
          illustration="locationDenied"
          title={t('preview.deniedTitle')}
          message={t('preview.deniedMessage')}
        >
          <Button
            variant="secondary"
            icon="gear"
            label={t('common.openSettings')}
            onPress={() => void system.openSettings()}
          />
        </StateMessage>
      );
    case 'noFix':
      return (
        <StateMessage
          illustration="noGps"
          title={t('preview.noFixTitle')}
          message={t('preview.noFixMessage')}
        >
          <Button
            variant="secondary"
            icon="arrow-clockwise"
            label={t('common.tryAgain')}
            onPress={onRetry}
          />
        </StateMessage>
      );
    case 'noRoute':
      return (
        <StateMessage
          illustration="noRoute"
          title={t('preview.noRouteTitle')}
          message={t('preview.noRouteMessage')}
        />
      );
    case 'ready':
      return (
        <>
          {plan.estimate.etaSec < MIN_PUZZLE_ETA_SEC &&
            // On a small phone the picture would push the warning behind the Start button.
            (isNarrow ? (
              <Callout icon="warning-circle" tint="yellow" {...tooCloseText} />
            ) : (
              <StateMessage illustration="tooClose" {...tooCloseText} />
            ))}
          {plan.estimate.isRough && (
            <Callout
              icon="warning-circle"
              tint="yellow"
              title={t('preview.roughTitle')}
              message={t('preview.roughMessage')}
            />
          )}
          {isApproximate && (
            <Callout
              icon="map-pin"
              tint="yellow"
              title={t('preview.approximateTitle')}
              message={t('preview.approximateMessage')}
            />
          )}
        </>
      );
  }
}
