#!/usr/bin/env node
// `npx eye-test [folder]`: serves the built app on loopback.
const http = require('http');
const path = require('path');
const sirv = require('sirv');

// Browsers keep data per port, so the port stays fixed: another one would open with an empty history.
const port = Number(process.env.PORT ?? 8080);
const server = http.createServer(sirv(process.argv[2] ?? path.join(__dirname, '../dist'), {etag: true, maxAge: 0}));

server.on('error', (error) => {
  console.error(`Eye Test could not start: ${error.message}. Set PORT to use another port.`);
  process.exitCode = 1;
});
server.listen(port, '127.0.0.1', () => console.log(`Eye Test is at http://127.0.0.1:${server.address().port}/`));
