// The themes, languages, phone and text size to capture, as the SCREENSHOT_* variables select them.
import path from 'node:path';
import { env } from 'node:process';

import { ROOT_DIRECTORY } from '../../../dev/scripts/paths.mjs';
import { SetupError } from '../../../dev/scripts/SetupError.mjs';

const DEFAULT_WIDTH = '390';
const DEFAULT_TEXT_PERCENT = '100';
const PHONES_BY_WIDTH = {
  320: { height: 568, insets: { top: 20, bottom: 0 } },
  390: { height: 844, insets: { top: 47, bottom: 34 } },
  430: { height: 932, insets: { top: 59, bottom: 34 } },
};

/** Returns the variable's value as a list of one, or `defaults` when it is unset. */
function readChoices(name, choices, defaults = choices) {
  const value = env[name];
  if (value && !choices.includes(value)) {
    throw new SetupError(`${name} is "${value}". Expected one of: ${choices.join(', ')}.`);
  }
  return value ? [value] : defaults;
}

const themes = readChoices('SCREENSHOT_THEME', ['day', 'night']);
const languages = readChoices('SCREENSHOT_LANGUAGE', ['en', 'zh']);
const [width] = readChoices('SCREENSHOT_WIDTH', Object.keys(PHONES_BY_WIDTH), [DEFAULT_WIDTH]);
const [textPercent] = readChoices('SCREENSHOT_TEXT', [DEFAULT_TEXT_PERCENT, '200'], [DEFAULT_TEXT_PERCENT]);

export const VARIANTS = themes.flatMap((theme) => languages.map((language) => ({ theme, language })));
export const VIEWPORT = { width: Number(width), height: PHONES_BY_WIDTH[width].height };
export const SAFE_AREA_INSETS = PHONES_BY_WIDTH[width].insets;
export const TEXT_SCALE = Number(textPercent) / 100;

export const OUTPUT_DIRECTORY = path.join(
  ROOT_DIRECTORY,
  'screenshots',
  width === DEFAULT_WIDTH ? '' : `width-${width}`,
  textPercent === DEFAULT_TEXT_PERCENT ? '' : `text-${textPercent}`,
);
