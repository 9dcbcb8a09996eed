import { spawn } from 'node:child_process';
import { once } from 'node:events';

const PORT_PATTERN = /"port":(\d+)/;

/**
 * Runs `node` with `args` on a free port and resolves once the process logs that port. Rejects with
 * its output if it exits first. `stop` resolves to its exit code and complete output.
 */
export async function spawnServer(args, environment) {
  const child = spawn(process.execPath, args, {
    env: { ...process.env, PORT: '0', LOG_LEVEL: 'info', ...environment },
  });
  const closeEvent = once(child, 'close');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => {
      output += text;
    });
  }

  while (!PORT_PATTERN.test(output)) {
    const hasExited = await Promise.race([
      once(child.stdout, 'data').then(() => false),
      closeEvent.then(() => true),
    ]);
    if (hasExited) {
      throw new Error(output.trim());
    }
  }

  return {
    url: `http://127.0.0.1:${output.match(PORT_PATTERN)[1]}`,
    async stop() {
      child.kill('SIGTERM');
      const [exitCode] = await closeEvent;
      return { exitCode, output };
    },
  };
}
