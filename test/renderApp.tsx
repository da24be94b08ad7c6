import { act, render, screen } from '@testing-library/react-native';
import { App } from '../src/App';
import { migrateDatabase } from '../src/storage/migrations';
import { createTestServices, type TestServices } from './createTestServices';

/** Launches the real app. `prepare` can change the services and store data before the launch. */
export async function renderApp(prepare?: (services: TestServices) => void): Promise<TestServices> {
  const services = await createTestServices();
  if (prepare) {
    migrateDatabase(services.database);
    prepare(services);
  }
  await launchApp(services);
  return services;
}

/** Kills the app and, `closedSec` later, launches it on the same device and database. */
export async function relaunchApp(services: TestServices, closedSec = 0): Promise<void> {
  await screen.unmount();
  const launchTimeMs = Date.now() + closedSec * 1000;
  // Also resets the monotonic clock, as a new process does.
  jest.clearAllTimers();
  jest.setSystemTime(launchTimeMs);
  await launchApp(services);
}

/** Runs the timers and promises of `durationSec`, and renders their result. */
export async function advanceTime(durationSec: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationSec * 1000));
}

export async function launchApp(services: TestServices): Promise<void> {
  await render(<App services={services} />);
  await advanceTime(0);
}
