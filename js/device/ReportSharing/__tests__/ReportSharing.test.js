import {NativeModules, Platform} from 'react-native';
import {disk} from '../../ImageStore/__tests__/FakeDisk';

const convert = jest.fn();
const open = jest.fn();
NativeModules.HtmlToPdf = {convert};
NativeModules.RNShare = {open, getConstants: () => ({}), isBase64File: async () => false};

const {removeReports, shareReport} = require('..');

const REPORT = {html: '<p>Zoë</p>', fileName: 'eye report'};

function runOn(os) {
  jest.replaceProperty(Platform, 'OS', os);
  convert.mockImplementation(async ({fileName}) => {
    const filePath = `/tmp/${fileName}${os === 'android' ? '4815162342' : ''}.pdf`;
    disk.put(filePath, 'JVBERg==');
    return {filePath};
  });
}

beforeEach(() => {
  disk.reset();
  open.mockReset().mockResolvedValue({success: true, message: ''});
  runOn('ios');
});

test.each([
  ['ios', {urls: ['file:///tmp/eye%20report.pdf']}],
  ['android', {url: 'file:///tmp/eye%20report.pdf'}],
])('on %s the share sheet gets a white A4 PDF under the name asked for', async (os, address) => {
  runOn(os);
  await shareReport(REPORT);
  expect(convert).toHaveBeenLastCalledWith({...REPORT, width: 595, height: 842, padding: 36, bgColor: '#FFFFFF'});
  expect(open).toHaveBeenCalledWith({...address, type: 'application/pdf', failOnCancel: false});
  expect(disk.files()).toEqual(['/tmp/eye report.pdf']);
});

test('closing the share sheet is no error', async () => {
  open.mockResolvedValue({success: false, message: 'CANCELED'});
  await expect(shareReport(REPORT)).resolves.toBeUndefined();
});

test('a failed conversion is an error and shares nothing', async () => {
  convert.mockRejectedValue(new Error('PDF conversion timed out'));
  await expect(shareReport(REPORT)).rejects.toThrow('timed out');
  expect(open).not.toHaveBeenCalled();
});

test('removing reports takes those of earlier launches too, and nothing else', async () => {
  disk.put('/tmp/earlier123.pdf', '');
  disk.put('/tmp/other.jpg', '');
  await shareReport(REPORT);
  await removeReports();
  expect(disk.files()).toEqual(['/tmp/other.jpg']);
});
