import { resolve } from 'node:path';
import { runCommand } from '@mafhoom/backend/runCommand';
import sharp from 'sharp';
import { THEMES } from '../mobile/src/theme/tokens';

const OUTPUT_DIRECTORY = resolve(__dirname, '../mobile/assets');
const light = THEMES.light.colors;
const dark = THEMES.dark.colors;

/** The letter meem (م), whose head is a speech bubble with a check mark: "understood". */
function drawMark(letterColor: string, checkColor: string, scale: number): string {
  return `
    <g transform="translate(512 512) scale(${scale}) translate(-506 -516)"
       fill="none" stroke-linecap="round" stroke-linejoin="round">
      <path d="M258 818 V712 a104 104 0 0 1 104 -104 H570 a198 198 0 1 0 -198 -198 a198 198 0 0 0 198 198"
            stroke="${letterColor}" stroke-width="84"/>
      <path d="M492 414 l56 56 l102 -112" stroke="${checkColor}" stroke-width="54"/>
    </g>`;
}

const BACKGROUND = `
  <linearGradient id="background" x2="0" y2="1">
    <stop stop-color="${light.primary}"/>
    <stop offset="1" stop-color="${light.onPrimaryContainer}"/>
  </linearGradient>
  <rect width="1024" height="1024" fill="url(#background)"/>`;

/** Android masks an adaptive icon to its central 66 of 108 dp. */
const ADAPTIVE_SCALE = 0.62;

const IMAGES = {
  icon: BACKGROUND + drawMark(light.onPrimary, dark.accent, 0.95),
  'adaptive-icon': drawMark(light.onPrimary, dark.accent, ADAPTIVE_SCALE),
  'adaptive-icon-background': BACKGROUND,
  'monochrome-icon': drawMark(light.text, light.text, ADAPTIVE_SCALE),
  'splash-light': drawMark(light.primary, light.accent, 1),
  'splash-dark': drawMark(dark.primary, dark.accent, 1),
};

runCommand(async () => {
  for (const [name, content] of Object.entries(IMAGES)) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">${content}</svg>`;
    await sharp(Buffer.from(svg)).toFile(resolve(OUTPUT_DIRECTORY, `${name}.png`));
  }
});
