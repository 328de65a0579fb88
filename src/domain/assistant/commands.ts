import { MEDICINES, type Medicine } from '../records';

const COMMANDS = ['logDose', 'logTemperature', 'doseStatus'] as const;
export type AssistantCommand = (typeof COMMANDS)[number];

export const asCommand = (name?: string): AssistantCommand | undefined =>
  COMMANDS.find((known) => known === name);

export const asMedicine = (name?: string): Medicine | undefined => MEDICINES.find((known) => known === name);

/** Reads the links that Android's shortcuts open, such as feverlight://assistant/logDose?medicine=ibuprofen. */
export function parseAssistantLink(url: string): { command: AssistantCommand; medicine?: Medicine } | null {
  const command = asCommand(/^feverlight:\/\/assistant\/(\w+)/.exec(url)?.[1]);
  return command ? { command, medicine: asMedicine(/[?&]medicine=(\w+)/.exec(url)?.[1]) } : null;
}
