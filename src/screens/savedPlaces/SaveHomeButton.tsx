import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime, useServices, useStoredData } from '../../appContext';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { showNotice } from '../../components/NoticeHost';
import { ProblemDialog } from '../../components/ProblemDialog';
import { useStoreWriter } from '../../components/useStoreWriter';
import type { LocationFix } from '../../domain/locationFix';
import { saveHome } from '../../storage/places';
import { centeredColumn } from '../../theme';
import { getAccuratePosition } from '../../trip/currentPosition';

type Problem = 'denied' | 'approximate' | 'noFix';

export function SaveHomeButton(): ReactElement {
  const { t } = useTranslation(['settings', 'app']);
  const services = useServices();
  const { parentPass } = useRuntime();
  const hasHome = useStoredData().places.some((place) => place.kind === 'home');
  const { writeData } = useStoreWriter();
  const [isLocating, setIsLocating] = useState(false);
  const [problem, setProblem] = useState<Problem | null>(null);
  const [unconfirmedFix, setUnconfirmedFix] = useState<LocationFix | null>(null);

  function storeHome({ lat, lon }: LocationFix): void {
    setUnconfirmedFix(null);
    if (writeData((context) => saveHome(context, { label: t('home.label'), lat, lon }))) {
      showNotice(t('home.saved'));
    }
  }

  async function locateHome(): Promise<void> {
    const permission = await parentPass.keepPassDuring(services.location.requestPermission);
    if (permission === 'approximate') return setProblem('approximate');
    if (permission !== 'precise') return setProblem('denied');

    const fix = await getAccuratePosition(services);
    if (!fix) return setProblem('noFix');
    if (hasHome) setUnconfirmedFix(fix);
    else storeHome(fix);
  }

  function handlePress(): void {
    setIsLocating(true);
    locateHome()
      .catch((error: unknown) => {
        services.logger.logWarning('Failed to read the position for the home', error);
        setProblem('noFix');
      })
      .finally(() => setIsLocating(false));
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="house"
        label={isLocating ? t('home.locating') : t('home.save')}
        disabled={isLocating}
        onPress={handlePress}
        style={centeredColumn}
      />
      {problem && (
        <ProblemDialog
          illustration={problem === 'noFix' ? 'noGps' : 'locationDenied'}
          title={t(`home.problems.${problem}.title`)}
          message={t(`home.problems.${problem}.message`)}
          action={
            problem === 'noFix'
              ? { label: t('app:common.tryAgain'), onPress: handlePress }
              : { label: t('app:common.openSettings'), onPress: services.system.openSettings }
          }
          onClose={() => setProblem(null)}
        />
      )}
      {unconfirmedFix && (
        <ConfirmDialog
          illustration="noPlaces"
          title={t('home.replaceTitle')}
          message={t('home.replaceMessage')}
          confirmLabel={t('home.replace')}
          onConfirm={() => storeHome(unconfirmedFix)}
          onCancel={() => setUnconfirmedFix(null)}
        />
      )}
    </>
  );
}
