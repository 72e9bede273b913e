export const RELAY_PORT = 8788;

const folder = 'any/folder/';

/** The production build, served from a sub-folder to prove that it needs no particular place. */
export const SITE = {
  folder,
  build: `npx webpack --mode production --config web/webpack.config.js --output-path build/site/${folder}`,
  serve: ['web/Serve.js', 'build/site'],
};
