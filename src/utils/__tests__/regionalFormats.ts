export const ENGLISH = {
  localeTag: 'en-US',
  decimalSeparator: '.',
  groupSeparator: ',',
};
export const GERMAN = {
  localeTag: 'de-DE',
  decimalSeparator: ',',
  groupSeparator: '.',
};
export const FRENCH = {
  localeTag: 'en-FR',
  decimalSeparator: ',',
  groupSeparator: '\u202F',
};
export const SWISS = {
  localeTag: 'de-CH',
  decimalSeparator: '.',
  groupSeparator: '’',
};
