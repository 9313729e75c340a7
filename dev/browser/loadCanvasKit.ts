declare const CanvasKitInit: () => Promise<unknown>;

/** A script tag keeps canvaskit.js, which requires "fs", out of the iOS and Android bundles. */
export async function loadCanvasKit(): Promise<void> {
  await new Promise((onload, onerror) => {
    const script = document.createElement('script');
    document.head.append(Object.assign(script, { src: '/canvaskit.js', onload, onerror }));
  });
  Object.assign(globalThis, { CanvasKit: await CanvasKitInit() });
}
