import { START_POSITION } from '../standIns/fakePlaceService';
import type { Simulator } from './simulatorTypes';

const SETTINGS_KEY = 'panel';

const frame = getElement<HTMLIFrameElement>('iframe');
const form = getElement<HTMLFormElement>('form');
/** Undefined while the app loads. */
let simulator: Simulator | undefined;

function getElement<Type extends Element = HTMLInputElement>(selector: string): Type {
  const element = document.querySelector<Type>(selector);
  if (!element) throw new Error(`index.html has no element that matches ${selector}`);
  return element;
}

function getControl(name: string): HTMLInputElement {
  return getElement(`[name=${name}]`);
}

function restoreSettings(): void {
  getControl('startPosition').defaultValue = `${START_POSITION.lat}, ${START_POSITION.lon}`;
  const settings: [string, string][] = JSON.parse(localStorage.getItem(SETTINGS_KEY) ?? '[]');
  for (const [name, value] of settings) {
    const control = getControl(name);
    if (control.type === 'checkbox') control.checked = true;
    else control.value = value;
  }
}

function applySettings(): void {
  localStorage.setItem(SETTINGS_KEY, JSON.stringify([...new FormData(form)]));
  const [width, height] = getControl('size').value.split('x');
  Object.assign(frame.style, { width: `${width}px`, height: `${height}px` });
  frame.inert = getControl('isInBackground').checked;
  frame.style.opacity = frame.inert ? '0.3' : '1';
  if (!simulator) return;

  const { device, driving } = simulator;
  driving.speedFactor = Number(getControl('speedFactor').value);
  driving.pace = Number(getControl('pace').value);
  const { conditions } = device.location;
  conditions.hasSignal = !getControl('isInTunnel').checked;
  if (getControl('isLocationDenied').checked) conditions.permission = 'denied';
  else if (conditions.permission === 'denied') conditions.permission = 'precise';
  device.connectivity.setValue(!getControl('isOffline').checked);
  device.appState.setValue(getControl('isInBackground').checked ? 'background' : 'active');
  device.childLock.setValue(getControl('isChildLockOn').checked);
  device.accessibility.setValue({
    textScale: Number(getControl('textScale').value),
    isReduceMotionEnabled: getControl('isReduceMotionEnabled').checked,
  });
}

function launchApp(): void {
  simulator = undefined;
  frame.src = `app.html?language=${getControl('language').value}`;
}

function moveCar(event: SubmitEvent): void {
  event.preventDefault();
  const [lat = 0, lon = 0] = getControl('startPosition').value.split(',').map(Number);
  simulator?.device.car.setPosition({ lat, lon });
}

async function eraseData(): Promise<void> {
  // The app saves its data as it unloads, so it must be gone before the data is erased.
  frame.remove();
  localStorage.clear();
  for (const { name } of await indexedDB.databases()) indexedDB.deleteDatabase(name ?? '');
  location.reload();
}

if (import.meta.env.BACKEND_URL) {
  getElement('#hint').textContent =
    `Search and routes come from ${import.meta.env.BACKEND_URL}. ` +
    'Move the car into its map area, then start a trip.';
}
frame.addEventListener('simulatorready', () => {
  simulator = frame.contentWindow?.simulator;
  applySettings();
});
form.addEventListener('change', applySettings);
form.addEventListener('submit', moveCar);
form.addEventListener('reset', eraseData);
getControl('language').addEventListener('change', launchApp);

restoreSettings();
applySettings();
launchApp();
