export const SETTINGS_PAGES = [
  { name: 'privacy', icon: 'shield-checkmark-outline', tone: 'accent' },
  { name: 'licences', icon: 'ribbon-outline', tone: 'tertiary' },
] as const;

export type SettingsPageName = (typeof SETTINGS_PAGES)[number]['name'];
