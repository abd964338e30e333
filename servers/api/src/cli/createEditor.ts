import { createEditor } from '../services/editor.service';
import { readEmailArgument, readNewPassword } from './editorInput';
import { runCommand } from './runCommand';

await runCommand(async (pool, config) => {
  const email = readEmailArgument('editor:create');
  await createEditor(pool, { email, password: await readNewPassword() }, config.bcryptCost);
  console.log(`Created editor ${email}`);
});
