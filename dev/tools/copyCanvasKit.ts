// Skia's browser build is served from dev/public, where Expo rejects symbolic links.
import { cpSync } from 'node:fs';

for (const fileName of ['canvaskit.js', 'canvaskit.wasm']) {
  cpSync(`node_modules/canvaskit-wasm/bin/full/${fileName}`, `dev/public/${fileName}`);
}
