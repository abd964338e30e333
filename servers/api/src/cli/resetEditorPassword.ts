import { resetEditorPassword } from '../services/editor.service';
import { readEmailArgument, readNewPassword } from './editorInput';
import { runCommand } from './runCommand';

await runCommand(async (pool, config) => {
  const email = readEmailArgument('editor:reset-password');
  await resetEditorPassword(pool, { email, password: await readNewPassword() }, config.bcryptCost);
  console.log(`Reset the password of ${email} and ended their sessions`);
});
