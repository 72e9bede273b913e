import FileSystem from 'react-native-fs';
import {generatePDF} from 'react-native-html-to-pdf';
import Share from 'react-native-share';

// A4 in points. Only iOS reads the padding; Android takes its margins from the HTML's @page rule.
const PAGE = {width: 595, height: 842, padding: 36, bgColor: '#FFFFFF'};

export async function shareReport({html, fileName}) {
  // With no `directory` the PDF lands in the temporary folder, which Android lets the share sheet read.
  const {filePath} = await generatePDF({...PAGE, html, fileName});
  const namedPath = `${filePath.slice(0, filePath.lastIndexOf('/'))}/${fileName}.pdf`;
  if (namedPath !== filePath) {
    // Android adds random digits to the name.
    await FileSystem.moveFile(filePath, namedPath);
  }
  // The file stays, because the receiving app may read it after the sheet has closed.
  await Share.open({url: encodeURI(`file://${namedPath}`), type: 'application/pdf', failOnCancel: false});
}

export async function removeReports() {
  const files = await FileSystem.readDir(FileSystem.TemporaryDirectoryPath);
  await Promise.all(files.filter(({name}) => name.endsWith('.pdf')).map(({path}) => FileSystem.unlink(path)));
}
