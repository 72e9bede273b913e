// Cuts the icon font and its name table down to the glyphs whose names stand in quotes under js/.
const fs = require('fs');
const path = require('path');
const subsetFont = require('subset-font');
const allGlyphs = require('@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json');

const SOURCE_FOLDER = path.join(__dirname, '../js');

function glyphsInUse() {
  const names = fs
    .readdirSync(SOURCE_FOLDER, {recursive: true})
    .filter((file) => file.endsWith('.js') && !file.includes('__tests__'))
    .flatMap((file) => fs.readFileSync(path.join(SOURCE_FOLDER, file), 'utf8').match(/(?<=['"])[a-z\d-]+(?=['"])/g))
    .filter((name) => Object.hasOwn(allGlyphs, name));
  return Object.fromEntries(names.map((name) => [name, allGlyphs[name]]));
}

module.exports = async function iconSubsetLoader(content) {
  this.addContextDependency(SOURCE_FOLDER);
  const glyphs = glyphsInUse();
  return this.resourcePath.endsWith('.json')
    ? JSON.stringify(glyphs)
    : subsetFont(content, String.fromCodePoint(...Object.values(glyphs)));
};
module.exports.raw = true;
