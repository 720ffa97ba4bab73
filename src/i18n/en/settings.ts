export const settings = {
  title: 'Settings',
  subtitle: 'Make Landfold yours',
  sections: { language: 'Language', preferences: 'Preferences', storage: 'Storage', app: 'App' },
  uiLanguage: 'Interface language',
  nameLanguage: 'Place names',
  nameLanguageDescription: 'The default for new maps.',
  theme: 'Theme',
  themes: { system: 'System', light: 'Light', dark: 'Dark' },
  distanceUnit: 'Distances',
  haptics: 'Haptics',
  hapticsDescription: 'A light tap on each press.',
  storageUsed: 'Storage used',
  storageUnknown: 'Unavailable',
  storageNote: 'Maps exist only on this device. Keep a backup of the ones you care about.',
  about: {
    title: 'About',
    version: 'Version {{version}}',
    privacy:
      'Landfold works fully offline. It has no account, and sends nothing unless you share it.',
    licenses: 'Licenses',
    mapFont: 'Map font',
    libraries: 'Open-source libraries',
    licensedUnder: 'License: {{license}}',
  },
  crashReport: {
    row: 'Email last crash report',
    title: 'Crash report',
    explanation:
      'This is everything that will be sent. It leaves out your names, notes and images.',
    send: 'Email report',
    subject: 'Landfold crash report',
    body: 'The report is attached. What I was doing when it happened:',
    noAccount:
      'No mail account is set up on this device. The report is kept, so you can send it later.',
  },
  recovery: {
    title: 'Landfold hit a fault line',
    message:
      'This screen couldn’t be shown. Your saved maps are safe. You can read the crash report in Settings, and email it if you like.',
    restart: 'Back to Library',
  },
};
