import type { AppDriver } from './appDriver';

/** From Settings: answers the photo picker with a file. */
export async function pickPhotoFile(app: AppDriver, buffer: Buffer): Promise<void> {
  const [fileChooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.pressControl(app.t('photos.add', { ns: 'settings' })),
  ]);
  await fileChooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

/** From the crop screen to Settings. */
export async function savePhoto(app: AppDriver): Promise<void> {
  await app.pressControl(app.t('crop.save', { ns: 'settings' }));
  await app.getControl(app.t('photos.delete', { ns: 'settings' })).waitFor();
}

/** From Home, through the gate. */
export async function openRecorder(app: AppDriver): Promise<void> {
  await app.openSettings();
  await app.pressControl(app.t('voices.recordTitle', { ns: 'settings' }));
}
