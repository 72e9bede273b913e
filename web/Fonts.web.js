import icons from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import bold from '../assets/fonts/AtkinsonHyperlegible-Bold.ttf';
import regular from '../assets/fonts/AtkinsonHyperlegible-Regular.ttf';
import {FONT} from '../js/look/Lettering';

const FILES = {[FONT.regular]: regular, [FONT.bold]: bold, MaterialDesignIcons: icons};

for (const [family, url] of Object.entries(FILES)) {
  const face = new FontFace(family, `url("${url}")`);
  document.fonts.add(face);
  face.load();
}
