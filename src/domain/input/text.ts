/** Counts an emoji as one character, where `length` counts two. */
export const characterCount = (text: string): number => Array.from(text).length;

export const tidyName = (text: string): string => text.normalize('NFC').trim().replace(/\s+/g, ' ');

export const optionalText = (text: string): string | null => text.trim() || null;
