import { AUTO_DETECT } from '@mafhoom/common/api';
import { getPartnerLanguage, isLanguageCode } from '@mafhoom/common/languages';
import { z } from 'zod';
import { getLocaleLanguage } from '../services/selectLocale';

export const MIN_SPEECH_RATE = 0.5;
export const MAX_SPEECH_RATE = 1.5;

const languageSchema = z.string().refine(isLanguageCode);

const settingsSchema = z.object({
  uiLang: z.enum(['ar', 'en']),
  theme: z.enum(['light', 'dark', 'auto']),
  speechRate: z.number().min(MIN_SPEECH_RATE).max(MAX_SPEECH_RATE),
  haptics: z.boolean(),
  autoSpeak: z.boolean(),
  lastSource: languageSchema.or(z.literal(AUTO_DETECT)),
  lastTarget: languageSchema,
  /** Most recently picked first. */
  recentLanguages: z.array(languageSchema),
  cameraTarget: languageSchema,
  /** Side A is the bottom half of the Conversation screen. */
  conversationLanguages: z.object({ A: languageSchema, B: languageSchema }),
  /** Whether the user has agreed that the system's speech service may receive audio. */
  isRemoteRecognitionAccepted: z.boolean(),
  /** Set before the app reloads itself, and cleared by the launch that follows. */
  reloadReason: z.enum(['language-change', 'direction-mismatch']).nullable(),
});

export type Settings = z.infer<typeof settingsSchema>;

export type InterfaceLanguage = Settings['uiLang'];

export function createDefaultSettings(deviceLocales: readonly string[]): Settings {
  const uiLang = getLocaleLanguage(deviceLocales[0]) === 'ar' ? 'ar' : 'en';
  return {
    uiLang,
    theme: 'auto',
    speechRate: 1,
    haptics: true,
    autoSpeak: true,
    lastSource: AUTO_DETECT,
    lastTarget: 'ar',
    recentLanguages: ['ar', 'en'],
    cameraTarget: uiLang,
    conversationLanguages: { A: uiLang, B: getPartnerLanguage(uiLang) },
    isRemoteRecognitionAccepted: false,
    reloadReason: null,
  };
}

/** Returns the fields of `data` that are valid settings; one invalid field does not affect others. */
export function parseStoredSettings(data: unknown): Partial<Settings> {
  const storedFields = z.record(z.string(), z.unknown()).catch({}).parse(data);
  const validFields = Object.entries(settingsSchema.shape)
    .filter(([name, fieldSchema]) => fieldSchema.safeParse(storedFields[name]).success)
    .map(([name]) => [name, storedFields[name]]);
  return Object.fromEntries(validFields);
}
