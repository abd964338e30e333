import { createInterface } from 'node:readline/promises';
import { Writable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { parseArgs } from 'node:util';

export function readEmailArgument(scriptName: string): string {
  const { positionals } = parseArgs({ allowPositionals: true });
  const [email] = positionals;
  if (!email || positionals.length > 1) throw new Error(`Usage: npm run ${scriptName} -- EMAIL`);
  return email;
}

async function promptWithoutEcho(prompt: string): Promise<string> {
  const discardedOutput = new Writable({ write: (_chunk, _encoding, done) => done() });
  const reader = createInterface({ input: process.stdin, output: discardedOutput, terminal: true });
  process.stderr.write(prompt);
  try {
    return await reader.question('');
  } finally {
    reader.close();
    process.stderr.write('\n');
  }
}

/** Prompts twice on a terminal. Otherwise reads standard input, without its final line break. */
export async function readNewPassword(): Promise<string> {
  if (!process.stdin.isTTY) return (await text(process.stdin)).replace(/\r?\n$/, '');

  const password = await promptWithoutEcho('Password: ');
  if (password !== (await promptWithoutEcho('Repeat the password: ')))
    throw new Error('The passwords differ');
  return password;
}
