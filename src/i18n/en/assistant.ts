export const assistant = {
  assistant: {
    notSetUp: 'Open Feverlight first and read the safety note. Then I can help.',
    switchedOff: 'Voice commands are switched off. You can turn them on in Feverlight’s settings.',
    noChild: 'Open Feverlight and add your child first.',
    notUnderstood: 'I can log a dose or a temperature, or say when a medicine is allowed.',
    expired: 'That request came too late, so nothing was recorded. Please ask again.',
    alreadyRecorded: 'That was recorded already, and has not been recorded again.',
    failed: 'Something went wrong. Open Feverlight and check the record before you give anything.',
    nothingRecorded: 'Nothing was recorded.',
    allowedInPart: 'Allowed now, but only {{mg}} is left of the daily limit.',
    notYet: 'Not yet allowed, next {{when}}.',
    dailyLimit: '{{name}} has reached the daily limit of {{medicine}}.',
    lastDose: '{{name}} last had {{medicine}} {{when}}.',
    noDose: 'No {{medicine}} is recorded for {{name}}.',
    cannotRepeat:
      'I can only repeat a recent dose from the same bottle that fits today’s limits, and {{name}} has no such dose of {{medicine}}. Nothing was recorded. Open Feverlight to log it.',
    doseSaved: 'Logged {{mg}} of {{medicine}} for {{name}}: {{amount}}, at a strength of {{strength}}.',
    askTemperature: 'What is {{name}}’s temperature?',
    notANumber: 'I didn’t get that. Say just the number, such as 38 point 5.',
    outOfRange:
      'That is outside the range I can take, so nothing was recorded. Measure again, and if it is real, get emergency help now.',
    readingSaved: 'Logged {{temperature}} for {{name}}, {{method}} reading. {{severity}}.',
    notSent: 'It has not reached the other phones yet.',
  },
  voice: {
    title: 'Voice and shortcuts',
    detail: 'Log and ask with your hands full',
    switch: 'Voice commands',
    siri: {
      warning:
        'Anyone holding this phone can use them while it is locked, and hear your child’s name and doses.',
      how: 'Say to Siri',
      logDose: '“Log {{medicine}} in Feverlight”',
      logTemperature: '“Log temperature in Feverlight”',
      doseStatus: '“When can I give {{medicine}} in Feverlight”',
      more: 'Touch and hold the Feverlight icon to go straight to either form.',
    },
    androidShortcuts: {
      warning: 'On Android they need an unlocked phone, and saving takes one tap.',
      how: 'Touch and hold the Feverlight icon',
      logDose: 'Log the same dose',
      logTemperature: 'Log temperature',
      doseStatus: 'When is the next dose?',
      more: 'Google’s assistant can open these only where Google supports that for new apps.',
    },
    does: {
      logDose: 'Checks the limits, then repeats the last amount',
      logTemperature: 'Asks for the number and saves it',
      doseStatus: 'Says whether a dose is allowed, or when',
    },
    scope:
      'Each works for both medicines, on the child that is selected in the app. They never override a limit.',
    whichMedicine: 'Which medicine?',
    save: 'Save for {{name}}',
    done: 'Done',
  },
} as const;
