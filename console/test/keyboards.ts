const CODES = [
  ...[...'1234567890'].map(digit => `Digit${digit}`),
  ...[...'QWERTYUIOPASDFGHJKL'].map(letter => `Key${letter}`),
  'Semicolon',
  ...[...'ZXCVBNM'].map(letter => `Key${letter}`),
];

/** What each of those keys types, plain and with Shift. */
export const layouts = {
  us: [
    '1234567890qwertyuiopasdfghjkl;zxcvbnm',
    '!@#$%^&*()QWERTYUIOPASDFGHJKL:ZXCVBNM',
  ],
  azerty: [
    '&é"\'(-è_çàazertyuiopqsdfghjklmwxcvbn,',
    '1234567890AZERTYUIOPQSDFGHJKLMWXCVBN?',
  ],
  azertyCapsLock: [
    '1234567890AZERTYUIOPQSDFGHJKLMWXCVBN?',
    '&é"\'(-è_çàazertyuiopqsdfghjklmwxcvbn,',
  ],
  arabic: [
    [...'١٢٣٤٥٦٧٨٩٠ضصثقفغعهخحشسيبلاتنمكئءؤر', 'لا', ...'ىة'],
    [
      ...'!@#$%^&*)(ًٌَُ',
      'لإ',
      ...'إ‘÷×؛ٍِ][',
      'Unidentified',
      ...'أـ،/:~ْ}{',
      'لآ',
      ...'آ’',
    ],
  ],
};

/** The keys that a scanner set to one layout presses, as a computer on another sees them. */
export function scanned(text, scanner, computer) {
  return [...text].map(character => {
    const level = layouts[scanner].findIndex(keys => keys.includes(character));
    const place = layouts[scanner][level].indexOf(character);
    return {
      code: CODES[place],
      key: layouts[computer][level][place],
      shiftKey: level === 1,
    };
  });
}
