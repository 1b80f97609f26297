import { runCommand } from '../runCommand';
import { readSettings } from '../settings';
import { installLanguages } from './installLanguages';

runCommand(async () => {
  const languages = process.argv.slice(2);
  await installLanguages(languages, { ...readSettings(process.env), printLine: console.log });
});
