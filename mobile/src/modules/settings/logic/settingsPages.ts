export const SETTINGS_PAGES = [
  { name: 'privacy', icon: 'shield-checkmark-outline' },
  { name: 'licences', icon: 'ribbon-outline' },
] as const;

export type SettingsPageName = (typeof SETTINGS_PAGES)[number]['name'];
