// Writes sw.js, which caches the whole web build for offline use. Usage: generateServiceWorker.ts [build directory]
import { generateSW } from 'workbox-build';

async function generateServiceWorker(buildDirectory: string): Promise<void> {
  const { count, size, warnings } = await generateSW({
    globDirectory: buildDirectory,
    globPatterns: ['**/*.{html,js,json,ttf,png,ico}'],
    // The default ignores node_modules, under which Expo exports the assets of packages.
    globIgnores: [],
    swDest: `${buildDirectory}/sw.js`,
    navigateFallback: '/index.html',
    inlineWorkboxRuntime: true,
    sourcemap: false,
    clientsClaim: true,
    // A new version waits until every tab has closed, so that an update never interrupts an exam.
    skipWaiting: false,
  });
  if (warnings.length > 0) throw new Error(`generateSW reported warnings: ${warnings.join('; ')}`);
  console.log(`Service worker precaches ${count} files, ${size} bytes.`);
}

void generateServiceWorker(process.argv[2] ?? 'dist');
