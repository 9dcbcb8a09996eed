// Starts the chat server and Expo. Expo owns the terminal's input, so that its keys work.
const { spawn } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const SERVER_DIRECTORY = path.join(__dirname, '../server');
const PORT = process.env.PORT ?? '8787';

function startChatServer() {
  if (!fs.existsSync(path.join(SERVER_DIRECTORY, 'node_modules'))) {
    console.error('Chat is unavailable: run "npm ci --prefix server" and start again.');
    return;
  }
  const server = spawn(process.execPath, ['dev/start.js'], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, PORT },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  server.on('exit', (exitCode) => {
    if (exitCode) {
      console.error(
        'Chat is unavailable until you fix that and start again. The rest of the app works.',
      );
    }
  });
  process.on('exit', () => server.kill());
}

function startExpo() {
  const args = [require.resolve('expo/bin/cli'), 'start', ...process.argv.slice(2), __dirname];
  const expo = spawn(process.execPath, args, {
    env: { ...process.env, EXPO_PUBLIC_DEV_API_PORT: PORT },
    stdio: 'inherit',
  });
  expo.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => expo.kill(signal));
  }
}

startChatServer();
startExpo();
