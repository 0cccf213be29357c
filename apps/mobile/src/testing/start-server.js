const { fork } = require('node:child_process');
const { once } = require('node:events');

// The server's harness is TypeScript for Node.js, which the app's Babel preset does not suit.
module.exports = async () => {
  const host = fork(require.resolve('./server-host.mts'), {
    execArgv: ['--import', 'tsx'],
  });
  const [server] = await Promise.race([
    once(host, 'message'),
    once(host, 'exit').then(() =>
      Promise.reject(
        new Error('The test server did not start. Run `npm run setup`.')
      )
    ),
  ]);
  process.env.TEST_SERVER = JSON.stringify(server);
  globalThis.serverHost = host;
};
