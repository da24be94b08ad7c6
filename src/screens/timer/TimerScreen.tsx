import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import timerFriends from '../../../assets/images/characters/timer-friends.webp';
import { useRuntime, useStoredData } from '../../appContext';
import { AppText } from '../../components/AppText';
import { ChildLockReminder } from '../../components/ChildLockReminder';
import { Columns } from '../../components/Columns';
import { DashedRule } from '../../components/DashedRule';

import { Panel } from '../../components/Panel';
import { Section } from '../../components/Section';
import { SelectionTiles } from '../../components/SelectionTiles';
import { TripSetupScreen } from '../../components/TripSetupScreen';
import { TripSummary } from '../../components/TripSummary';
import { useLayout } from '../../components/useLayout';
import { parseTimerMinutes } from '../../domain/timerDuration';
import { MAX_TIMER_MIN, MIN_TIMER_MIN } from '../../domain/trip/limits';
import type { ScreenProps } from '../../routes';
import { colors } from '../../theme';
import { DurationPresets } from './DurationPresets';
import { MinuteStepper } from './MinuteStepper';

const HERO = [{ source: timerFriends, width: 240, height: 120, bottomOverflow: 2 }];
const LIMITS = { min: MIN_TIMER_MIN, max: MAX_TIMER_MIN };
const INITIAL_MINUTES = 30;

export function TimerScreen({ route }: ScreenProps<'Timer'>): ReactElement {
  const { t } = useTranslation();
  const { placeId, purpose } = route.params;
  const { tripController } = useRuntime();
  const place = useStoredData().places.find(({ id }) => id === placeId) ?? null;
  const { isShort } = useLayout();
  const [text, setText] = useState(String(INITIAL_MINUTES));
  const minutes = parseTimerMinutes(text);
  const actions =
    minutes === null
      ? null
      : {
          startTrip: () => tripController.startTimerTrip(minutes, place),
          redirectTrip: () => tripController.changeToTimer(minutes, place),
        };

  return (
    <TripSetupScreen
      // In landscape the keyboard covers the field's error, so the title states the range.
      title={isShort && minutes === null ? t('timer.range', LIMITS) : t('timer.title')}
      hero={HERO}
      isFullWidth
      purpose={purpose}
      placeId={placeId}
      actions={actions}
    >
      <Columns
        header={
          <Panel>
            <MinuteStepper
              text={text}
              errorMessage={minutes === null ? t('timer.rangeError', LIMITS) : null}
              onChangeText={setText}
            />
            {minutes !== null && (
              <>
                <DashedRule />
                <TripSummary durationSec={minutes * 60} />
              </>
            )}
          </Panel>
        }
        first={
          <>
            <Section title={t('timer.presets')} note={t('timer.range', LIMITS)}>
              <DurationPresets
                selectedMinutes={minutes}
                onPick={(presetMinutes) => setText(String(presetMinutes))}
              />
            </Section>
            <AppText color={colors.textSecondary} align="center">
              {t('timer.note')}
            </AppText>
          </>
        }
        second={
          <>
            <SelectionTiles />
            <ChildLockReminder />
          </>
        }
      />
    </TripSetupScreen>
  );
}
