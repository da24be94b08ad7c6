import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useObservable, useRuntime, useServices, useTrip } from '../../appContext';
import { useBackButton } from '../../components/useBackButton';
import { useResetNavigation } from '../../components/useResetNavigation';
import { colors } from '../../theme';
import { ParentGate } from '../gate/ParentGate';
import { ParentMenu } from '../parentMenu/ParentMenu';
import { JourneyScene } from './JourneyScene';

export function JourneyScreen(): ReactElement {
  const { keepAwake } = useServices();
  const { parentPass } = useRuntime();
  const resetNavigation = useResetNavigation();
  const isFocused = useIsFocused();
  const hasPass = useObservable(parentPass);
  const trip = useTrip();
  const tripState = trip?.state;
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  // The menu leads to other screens, and must be closed when they return here.
  if (isMenuOpen && !isFocused) setIsMenuOpen(false);

  const closeMenu = useCallback(() => {
    setIsMenuOpen(false);
    parentPass.revokePass();
  }, [parentPass]);
  useBackButton(closeMenu);

  useEffect(() => {
    if (!isFocused) return;
    if (tripState === 'arrived') resetNavigation('Arrival');
    if (tripState === undefined) resetNavigation('Home');
  }, [isFocused, tripState, resetNavigation]);

  useEffect(() => {
    if (!isFocused) return;
    keepAwake.setEnabled(true);
    return () => keepAwake.setEnabled(false);
  }, [isFocused, keepAwake]);

  return (
    <View style={styles.screen}>
      <View aria-hidden={isMenuOpen} style={StyleSheet.absoluteFill}>
        {trip && <JourneyScene key={trip.id} trip={trip} onOpenMenu={() => setIsMenuOpen(true)} />}
      </View>
      {isMenuOpen && !hasPass && <ParentGate onCancel={closeMenu} />}
      {isMenuOpen && hasPass && trip && <ParentMenu trip={trip} onClose={closeMenu} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.sky },
});
