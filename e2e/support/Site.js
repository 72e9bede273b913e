export const RELAY_PORT = 8788;

const port = '8123';

/** The production build, served from a sub-folder to prove that it needs no particular place. */
export const SITE = {
  port,
  url: `http://127.0.0.1:${port}/any/folder/`,
  build: 'npx webpack --mode production --config web/webpack.config.js --output-path build/site/any/folder',
  serve: 'node web/Serve.js build/site',
};
