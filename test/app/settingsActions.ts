import { passGate, pressButton } from '../appActions';
import type { TestServices } from '../createTestServices';
import { renderApp } from '../renderApp';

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
