import { runExpo } from '../tools/runExpo';

runExpo(['export', '--platform', 'web', '--output-dir', '../dist/preview', './dev']);
