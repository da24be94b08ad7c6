import { screen } from '@testing-library/react-native';
import { passGate, pressButton, user } from '../appActions';
import type { TestServices } from '../createTestServices';
import { advanceTime, renderApp } from '../renderApp';

/** Launches the app, and opens Settings through the gate. */
export async function renderSettings(
  prepare?: (services: TestServices) => void,
): Promise<TestServices> {
  const services = await renderApp(prepare);
  await openSettings();
  return services;
}

export async function openSettings(): Promise<void> {
  await pressButton('Settings');
  await passGate();
}

export async function pressControl(role: 'radio' | 'switch', name: string): Promise<void> {
  await user.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}

/** Android reports the background while `openDialog` shows a system dialog. */
export function addBackgroundReport<Result>(
  { appState }: TestServices,
  openDialog: () => Promise<Result>,
): () => Promise<Result> {
  return async () => {
    appState.setValue('background');
    const result = await openDialog();
    appState.setValue('active');
    return result;
  };
}
