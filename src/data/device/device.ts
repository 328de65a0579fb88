import type { AssistantCommand } from '../../domain/assistant/commands';
import type { Instant, Medicine } from '../../domain/records';
import type { Locale } from '../../i18n/format';
import type { Unsubscribe } from '../async';
import type { FamilyServer } from '../sync/FamilyServer';

/** The part of expo-sqlite that the app uses. */
export interface SqlConnection {
  execAsync(source: string): Promise<void>;
  getAllAsync<Row>(source: string, params: (string | number | null)[]): Promise<Row[]>;
}

export interface Reminder {
  id: string;
  childId: string;
  at: Instant;
  title: string;
  body: string;
}

export interface Notifications {
  isPermitted(): Promise<boolean>;
  askPermission(channelName: string): Promise<void>;
  openSettings(): Promise<void>;
  replaceAll(reminders: Reminder[]): Promise<void>;
  /** Takes every delivered reminder off the lock screen, but those with these ids. */
  dismissAllBut(ids: string[]): Promise<void>;
}

export interface TextFile {
  name: string;
  type: 'application/json' | 'text/html' | 'text/plain';
  text: string;
}

export interface PickedFile {
  size: number;
  text(): Promise<string>;
}

export interface Files {
  share(file: TextFile): Promise<void>;
  /** Null if the chooser is closed. */
  pick(): Promise<PickedFile | null>;
  /** Removes the copies that were made for sharing. */
  clear(): void;
}

export type QuickAction = 'logTemperature' | 'logMedicine';

/** Where something outside the app asks to go. Any app can send these, so none of them saves. */
export type LaunchTarget =
  | { to: QuickAction }
  | { to: 'child'; childId: string }
  | { to: 'assistant'; command: AssistantCommand; medicine?: Medicine };

export interface Launcher {
  offerQuickActions(titles: Record<QuickAction, string>): void;
  /** Also reports the launch that started the app. */
  onLaunch(listener: (target: LaunchTarget) => void): Unsubscribe;
}

/** Everything that the app needs from the thing it runs on. */
export interface Device {
  now: () => Instant;
  newId: () => string;
  locale: Locale;
  openDatabase(): Promise<SqlConnection>;
  onActiveChange(listener: (active: boolean) => void): Unsubscribe;
  onOnlineChange(listener: (online: boolean) => void): Unsubscribe;
  vibrate(event: 'saved' | 'blocked'): void;
  /** For what the phone draws itself, such as its date pickers and navigation bar. */
  setTheme(theme: 'system' | 'dark' | 'light'): void;
  speak(text: string): void;
  shareMessage(text: string): Promise<unknown>;
  notifications: Notifications;
  files: Files;
  launcher: Launcher;
  /** Null in a build with no Firebase project. Never called while sync is off. */
  openFamilyServer: (() => Promise<FamilyServer>) | null;
}
