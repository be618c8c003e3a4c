import type { SharePdf } from './types';

let frame: HTMLIFrameElement | undefined;

/** A browser makes PDFs in its print dialogue. The frame stays, as some print after the call returns. */
export const sharePdf: SharePdf = async ({ name, html }) => {
  frame?.remove();
  const fresh = Object.assign(document.createElement('iframe'), {
    title: name,
    srcdoc: html,
    inert: true,
  });
  fresh.sandbox.add('allow-same-origin', 'allow-modals');
  fresh.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  frame = document.body.appendChild(fresh);
  await new Promise((loaded) => fresh.addEventListener('load', loaded));
  fresh.contentWindow?.print();
};
