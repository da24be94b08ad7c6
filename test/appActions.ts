import { act, screen, userEvent } from '@testing-library/react-native';
import { createI18n } from '../src/i18n/createI18n';
import type { AppState } from '../src/services';
import type { TestServices } from './createTestServices';
import { advanceTime } from './renderApp';
import { solveGateSum } from './solveGateSum';

const SEARCH_DEBOUNCE_SEC = 0.4;
export const PARENT_MENU_HOLD_MS = 3000;

const { t } = createI18n(['en']);

export const user = userEvent.setup({ advanceTimers: (delayMs) => advanceTime(delayMs / 1000) });

export async function pressControl(
  role: 'button' | 'radio' | 'switch',
  name: string | RegExp,
): Promise<void> {
  await user.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export async function enterGateAnswer(answer: number): Promise<void> {
  for (const digit of String(answer)) await pressButton(digit);
  await pressButton('Check the answer');
}

export function readGateAnswer(): number {
  return solveGateSum(t, screen.getByTestId('gate-sum').children.join(''));
}

export function passGate(): Promise<void> {
  return enterGateAnswer(readGateAnswer());
}

/** From Home, through the gate. */
export async function openSearch(): Promise<void> {
  await pressButton(/^Start (a|another) trip$/);
  await passGate();
}

export async function typeQuery(query: string): Promise<void> {
  await user.paste(screen.getByLabelText('Destination'), query);
}

/** Types `query` and waits for the results. */
export async function searchPlaces(query: string): Promise<void> {
  await typeQuery(query);
  await advanceTime(SEARCH_DEBOUNCE_SEC);
  await advanceTime(0.1);
}

/** From Search to Trip Preview, with the first estimate if there is one. */
export async function pickPlace(name: string): Promise<void> {
  await searchPlaces(name);
  await pressButton(new RegExp(`^${name}`));
  await advanceTime(1);
}

/** From Home to Trip Preview. Seaside Zoo is 20 minutes away. */
export async function previewTrip(placeName = 'Seaside Zoo'): Promise<void> {
  await openSearch();
  await pickPlace(placeName);
}

/** From Home to Journey. */
export async function startTrip(placeName?: string): Promise<void> {
  await previewTrip(placeName);
  await pressButton('Start');
}

/** From Timer to Journey. */
export async function startTimer(durationMin: number): Promise<void> {
  await user.paste(screen.getByLabelText('Minutes'), String(durationMin));
  await pressButton('Start');
}

/** From Home to Journey. */
export async function startTimerTrip(durationMin: number): Promise<void> {
  await openSearch();
  await pressButton('Use a timer instead');
  await startTimer(durationMin);
}

export async function holdParentCorner(durationMs: number): Promise<void> {
  await user.longPress(screen.getByLabelText('Parent menu'), { duration: durationMs });
}

/** From Journey, through the gate. */
export async function openParentMenu(): Promise<void> {
  await holdParentCorner(PARENT_MENU_HOLD_MS);
  await passGate();
}

export async function chooseFromParentMenu(name: string | RegExp): Promise<void> {
  await openParentMenu();
  await pressButton(name);
}

/** Makes the backend answer with `etaSec`, and waits for the app's next refresh. */
export async function reportEta(services: TestServices, etaSec: number): Promise<void> {
  services.placeService.conditions.etaSec = etaSec;
  await advanceTime(60);
}

export async function setOnline(services: TestServices, isOnline: boolean): Promise<void> {
  await act(() => services.connectivity.setValue(isOnline));
  await advanceTime(0);
}

export async function setAppState(services: TestServices, appState: AppState): Promise<void> {
  await act(() => services.appState.setValue(appState));
  await advanceTime(0);
}
