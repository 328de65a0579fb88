export const settings = {
  disclaimer: {
    title: 'Not medical advice',
    tagline: 'Keep track of fever and medicine, at any hour.',
    intro: 'This is a tracking tool, not medical advice.',
    points: {
      clinician: {
        title: 'Ask a clinician',
        body: 'Talk to a doctor or pharmacist about your child’s illness and doses.',
      },
      urgent: {
        title: 'Know when it is urgent',
        body: 'Get urgent care for a high fever, and for any fever in a baby under 3 months.',
      },
      confirm: {
        title: 'Confirm every dose',
        body: 'Check directly with the other caregivers before you give one.',
      },
      label: {
        title: 'Read the label',
        body: 'Strengths differ from bottle to bottle. Check yours each time.',
      },
    },
    accept: 'I understand',
  },
  storage: {
    title: 'One phone or several?',
    body: 'You can change this at any time in Settings.',
    offline: 'Keep offline',
    offlineDetail: 'Everything stays on this phone, and the app sends nothing anywhere.',
    sync: 'Turn on sync',
    syncDetail: 'Share with a partner or sitter, so that everyone sees every dose. No account needed.',
  },
  settings: {
    children: 'Children',
    sharing: 'Sharing and records',
    alerts: 'Reminders and voice',
    theme: 'Theme',
    themes: { system: 'Auto', dark: 'Dark', light: 'Light' },
    safety: 'Safety',
    disclaimerDetail: 'What this app is, and is not',
  },
  limits: {
    title: 'Limits and sources',
    detail: 'Every figure that the app checks',
    intro:
      'These figures follow published guidance. No clinician has reviewed them, and your doctor’s advice comes first.',
    gap: 'At least {{hours, number}} hours between doses',
    dailyDoses: 'At most {{doses, number}} doses in any 24 hours',
    lowDose: 'Low end of the range: {{mgPerKg, number}} mg/kg, up to {{maxMg, number}}\u00a0mg',
    fullDose: 'One dose: {{mgPerKg, number}} mg/kg, up to {{maxMg, number}}\u00a0mg',
    daily: 'In any 24 hours: {{mgPerKg, number}} mg/kg, up to {{maxMg, number}}\u00a0mg',
    doctorFirst: 'Ask a doctor first under {{months, number}} months',
    doctorFirstOrLight: 'Ask a doctor first under {{months, number}} months or under {{kg, number}} kg',
    excess: 'Get advice at once from {{mgPerKg, number}} mg/kg of {{medicine}} in 24 hours.',
    weightBands: 'A weight that is unusual for the age is questioned before it is saved.',
    warnings: 'Warnings',
    cited_one: 'Source {{numbers}}',
    cited_other: 'Sources {{numbers}}',
    own: 'Feverlight’s own threshold',
    sources: 'Sources',
  },
} as const;
