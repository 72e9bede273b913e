const path = require('path');

const fromRoot = (file) => path.join(__dirname, '..', file);

exports.rules = [
  {
    test: /\.js$/,
    include: [fromRoot('js'), fromRoot('index.web.js')],
    loader: 'babel-loader',
    options: {configFile: false, presets: [['@babel/preset-react', {runtime: 'automatic'}]]},
  },
  // React Native packages mix require() with import, and leave extensions off so that .web.js twins can be chosen.
  {test: /\.m?js$/, type: 'javascript/auto', resolve: {fullySpecified: false}},
  // The stack imports InteractionManager, which react-native-web lacks, and guards its use.
  {test: /@react-navigation[\\/]stack[\\/].*InteractionManager\.js$/, parser: {exportsPresence: false}},
  {test: /MaterialDesignIcons\.(json|ttf)$/, loader: require.resolve('./IconSubsetLoader')},
  {test: /\.(ttf|png)$/, type: 'asset/resource'},
];
