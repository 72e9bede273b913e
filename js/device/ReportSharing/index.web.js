const FRAME_ID = 'printed-report';

function loadHiddenFrame(html) {
  const frame = document.createElement('iframe');
  frame.id = FRAME_ID;
  // Enough for this page to open the frame's print dialog; no script in the frame can run.
  frame.sandbox = 'allow-same-origin allow-modals';
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  frame.srcdoc = html;
  return new Promise((resolve) => {
    frame.onload = () => resolve(frame);
    document.body.append(frame);
  });
}

export async function shareReport({html, fileName}) {
  const earlier = document.getElementById(FRAME_ID);
  // The frame outlives this call, because phone browsers return from print() before they have printed.
  const frame = await loadHiddenFrame(html);
  earlier?.remove();
  // Browsers name the PDF after a title: some the frame's, some the page's.
  const pageTitle = document.title;
  document.title = frame.contentDocument.title = fileName;
  frame.contentWindow.print();
  document.title = pageTitle;
}

export async function removeReports() {
  document.querySelectorAll(`#${FRAME_ID}`).forEach((frame) => frame.remove());
}
