import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Files, TextFile } from './device';

const APPLE_TYPES: Record<TextFile['type'], string> = {
  'application/json': 'public.json',
  'text/html': 'public.html',
  'text/plain': 'public.plain-text',
};

const outbox = () => new Directory(Paths.cache, 'shared');

export const phoneFiles: Files = {
  async share({ name, type, text }) {
    // Cleared before and not after: on Android the receiving app reads the file once the sheet has closed.
    phoneFiles.clear();
    const file = new File(outbox(), name);
    file.create({ intermediates: true });
    await file.write(text);
    await shareAsync(file.uri, { mimeType: type, UTI: APPLE_TYPES[type] });
  },

  // Any type: mail and chat apps often hand a backup back as plain text or as raw bytes.
  pick: async () => (await File.pickFileAsync()).result,

  clear() {
    if (outbox().exists) outbox().delete();
  },
};
