import { createContext, useContext, type ComponentType, type Context } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Device } from '../../data/device/device';
import type { Services } from '../../data/openServices';
import type { Settings } from '../../data/store/settings';
import type { Instant } from '../../domain/records';
import type { Words } from '../../i18n/words';

export interface DateFieldProps {
  label: string;
  /** A date is reported as any moment on that day. */
  mode: 'date' | 'datetime';
  value: Instant | null;
  /** The caregiver has just asked for the picker. */
  startOpen?: boolean;
  onChange(value: Instant | null): void;
}

/** What an entry file hands to the app. */
export interface Host {
  device: Device;
  DateField: ComponentType<DateFieldProps>;
  assistant: 'siri' | 'androidShortcuts';
}

export const HostContext = createContext<(Host & { words: Words }) | null>(null);
export const ServicesContext = createContext<Services | null>(null);

function useProvided<Value>(context: Context<Value | null>): Value {
  const value = useContext(context);
  if (!value) throw new Error('Rendered outside the app’s providers');
  return value;
}

export const useHost = () => useProvided(HostContext);
export const useWords = () => useHost().words;
export const useServices = () => useProvided(ServicesContext);

export const useSetting = <Key extends keyof Settings>(key: Key): Settings[Key] =>
  useStore(useServices().store.settings, (settings) => settings[key]);

export const useCaregiver = () =>
  useStore(
    useServices().store.settings,
    useShallow(({ deviceId, uid, caregiverName, family }) => ({ deviceId, uid, caregiverName, family })),
  );
