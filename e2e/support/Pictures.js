import piexif from 'piexifjs';

/** A drawn eye, as a file to choose. A JPEG can carry an EXIF `orientation`, and then carries a GPS position too. */
export async function eyePicture(page, {width, height, type = 'image/jpeg', orientation}) {
  let url = await page.evaluate(
    ([across, down, mimeType]) => {
      const canvas = Object.assign(document.createElement('canvas'), {width: across, height: down});
      const pen = canvas.getContext('2d');
      pen.fillStyle = '#c89678';
      pen.fillRect(0, 0, across, down);
      const side = Math.min(across, down);
      for (const [color, wide, tall] of [
        ['#fff', 0.48, 0.24],
        ['#3a6a7a', 0.2, 0.2],
        ['#000', 0.08, 0.08],
      ]) {
        pen.fillStyle = color;
        pen.beginPath();
        pen.ellipse(across / 2, down / 2, wide * side, tall * side, 0, 0, 2 * Math.PI);
        pen.fill();
      }
      return canvas.toDataURL(mimeType);
    },
    [width, height, type],
  );
  if (orientation) {
    const GPS = {
      [piexif.GPSIFD.GPSLatitudeRef]: 'N',
      [piexif.GPSIFD.GPSLatitude]: piexif.GPSHelper.degToDmsRational(12.5),
    };
    url = piexif.insert(piexif.dump({'0th': {[piexif.ImageIFD.Orientation]: orientation}, GPS}), url);
  }
  return {name: `eye.${type.split('/')[1]}`, mimeType: type, buffer: Buffer.from(url.split(',')[1], 'base64')};
}

export async function choosePhoto(page, file) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByTestId('scan-library').click();
  await (await chooser).setFiles(file);
}
