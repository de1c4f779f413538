// The list limits keep every record far below AsyncStorage's row limit on Android (about 2 MB).
export const LIMITS = {
  sequenceCount: 50,
  sequenceNameLength: 40,
  phraseCount: 30,
  phraseLength: 200,
  repeatCount: 9999,
  customDhikrCount: 200,
  customDhikrLength: 2000,
  searchQueryLength: 200,
};

export const MAX_BACKUP_FILE_BYTES = 20 * 1024 * 1024;
