import { app as deApp } from './de/app';
import { content as deContent } from './de/content';
import { settings as deSettings } from './de/settings';
import { voice as deVoice } from './de/voice';
import { app as enApp } from './en/app';
import { content as enContent } from './en/content';
import { settings as enSettings } from './en/settings';
import { voice as enVoice } from './en/voice';
import { app as esApp } from './es/app';
import { content as esContent } from './es/content';
import { settings as esSettings } from './es/settings';
import { voice as esVoice } from './es/voice';
import { app as frApp } from './fr/app';
import { content as frContent } from './fr/content';
import { settings as frSettings } from './fr/settings';
import { voice as frVoice } from './fr/voice';

export const resources = {
  en: { app: enApp, content: enContent, settings: enSettings, voice: enVoice },
  de: { app: deApp, content: deContent, settings: deSettings, voice: deVoice },
  fr: { app: frApp, content: frContent, settings: frSettings, voice: frVoice },
  es: { app: esApp, content: esContent, settings: esSettings, voice: esVoice },
};

export type Language = keyof typeof resources;
