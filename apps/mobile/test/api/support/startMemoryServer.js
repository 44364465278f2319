const { spawn } = require('node:child_process');
const { once } = require('node:events');
const path = require('node:path');
const { createInterface } = require('node:readline');

module.exports = async function startMemoryServer() {
  const server = spawn('go', ['run', './dev/cmd/memoryserver'], {
    cwd: path.join(__dirname, '../../../../server'),
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const [line] = await Promise.race([
    once(createInterface(server.stdout), 'line'),
    once(server, 'exit'),
  ]);
  if (typeof line !== 'string') throw new Error(`memoryserver exited with code ${line}`);
  process.env.TEST_API_URL = line.replace('listening on ', '');
  global.memoryServer = server;
};
