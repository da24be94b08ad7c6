import { voice as deVoice } from './de/voice';
import { app } from './en/app';
import { content } from './en/content';
import { settings } from './en/settings';
import { voice } from './en/voice';
import { voice as esVoice } from './es/voice';
import { voice as frVoice } from './fr/voice';

export const resources = {
  en: { app, content, settings, voice },
  de: { voice: deVoice },
  fr: { voice: frVoice },
  es: { voice: esVoice },
};

export type Language = keyof typeof resources;
