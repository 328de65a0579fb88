import { assistant } from './assistant';
import { children } from './children';
import { common } from './common';
import { dosing } from './dosing';
import { family } from './family';
import { records } from './records';
import { settings } from './settings';
import { temperature } from './temperature';

export const en = {
  ...assistant,
  ...children,
  ...common,
  ...dosing,
  ...family,
  ...records,
  ...settings,
  ...temperature,
};
