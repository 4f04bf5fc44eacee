import concurrently from 'concurrently';

const apiUrl =
  process.env.PREEN_API_URL ?? `http://127.0.0.1:${process.env.PORT ?? 3000}`;
const METRO_PORT = 8081;

console.log(`Metro: http://127.0.0.1:${METRO_PORT}`);

const {result} = concurrently(
  [
    {name: 'server', command: 'node server/dev/index.js'},
    {
      name: 'metro',
      command: `react-native start --no-interactive --host 127.0.0.1 --port ${METRO_PORT}`,
    },
    {name: 'preview', command: 'vite --config dev/vite.config.mjs'},
  ].map(command => ({...command, env: {PREEN_API_URL: apiUrl}})),
  {
    killOthersOn: ['failure', 'success'],
    prefixColors: ['cyan', 'magenta', 'yellow'],
    padPrefix: true,
  },
);

result.catch(() => {
  process.exitCode = 1;
});
