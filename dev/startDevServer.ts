import { runExpo } from '../tools/runExpo';

const port = String(process.env.PORT ?? 8081);

console.log(`Jumpset preview: http://localhost:${port}/preview.html`);
runExpo(['start', '--dev-client', '--port', port], { EXPO_PUBLIC_FOLDER: 'dev/public' });
