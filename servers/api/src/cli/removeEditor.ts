import { removeEditor } from '../services/editor.service';
import { readEmailArgument } from './editorInput';
import { runCommand } from './runCommand';

await runCommand(async pool => {
  const email = readEmailArgument('editor:remove');
  await removeEditor(pool, email);
  console.log(`Removed editor ${email} and ended their sessions`);
});
